import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { fireLayout } from '../../../dev/testing';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const FIELD_TOP = 500;

const input = { measureLayout: (_form, onSuccess) => onSuccess(0, FIELD_TOP + 22, 358, 50) };

let fieldHeight;
let scrollTo;

const resizeViewport = height =>
  fireLayout(screen.UNSAFE_getByType(ScrollView), { width: 390, height });

/** An event fired on the label bubbles to the field's group, as a native one from the input does. */
const getFieldLabel = () => screen.getByText('Trip');

beforeEach(async () => {
  fieldHeight = 72;
  scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_form, onSuccess) => onSuccess(0, FIELD_TOP, 358, fieldHeight));
  render(
    <FormScrollView>
      <TextField label="Trip" />
    </FormScrollView>,
  );
  await resizeViewport(700);
  fireEvent(getFieldLabel(), 'focus', { target: input });
});

it('does not scroll to a focused field that is in view', () => {
  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls the focused field above the keyboard when it opens', async () => {
  await resizeViewport(400);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 188 });
});

it('scrolls further when an error appears below the focused field', async () => {
  await resizeViewport(400);
  fieldHeight += 22;
  await fireLayout(getFieldLabel());
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 210 });
});

it('does not scroll to a field that has lost focus', async () => {
  fireEvent(getFieldLabel(), 'blur');
  await resizeViewport(400);
  expect(scrollTo).not.toHaveBeenCalled();
});

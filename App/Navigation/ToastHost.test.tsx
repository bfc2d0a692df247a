import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp, runAction } from '../../dev/testing';
import { toastRequested } from '../Stores/Toast/slice';

let store;

function showToast(title) {
  return runAction(() => store.dispatch(toastRequested({ tone: 'success', title })));
}

beforeEach(async () => {
  ({ store } = await renderApp());
  await showToast('First');
});

test('a toast disappears by itself', async () => {
  await advanceTime(6_000);
  expect(screen.queryByText('First')).toBeNull();
});

test('a tap dismisses it', async () => {
  await pressButton('Dismiss: First');
  expect(screen.queryByText('First')).toBeNull();
});

test('a new toast replaces it at once', async () => {
  await showToast('Second');
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('the timer of a replaced toast does not dismiss its successor', async () => {
  await advanceTime(2_000);
  await showToast('Second');
  await advanceTime(2_000);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

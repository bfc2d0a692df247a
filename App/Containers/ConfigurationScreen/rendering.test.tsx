import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { advanceTime, enterText } from '../../../dev/testing';
import { openSection, toggleSection } from '../../../dev/testing/config/configurationActions';
import { FRAME_INTERVAL_MS } from '../../Models/LiveFrame';

const getInputProps = () => screen.UNSAFE_getAllByType(TextInput).map(({ props }) => props);

/** An input receives a new props object whenever its field renders. */
async function listRenderedInputs(action) {
  const previousProps = getInputProps();
  await action();
  return getInputProps()
    .filter(props => !previousProps.includes(props))
    .map(props => props['aria-label']);
}

let monitor;

beforeEach(async () => {
  ({ monitor } = await openSection('Thresholds'));
  await toggleSection('Outputs');
  await toggleSection('Fans & Heater');
});

it('renders no input for a live frame', async () => {
  await enterText('Alarm', '9');
  monitor.setChannelTemperature(2, 84.5);
  const renderedLabels = await listRenderedInputs(() => advanceTime(FRAME_INTERVAL_MS));

  expect(screen.getByText('84.5 °C')).toBeOnTheScreen();
  expect(renderedLabels).toEqual([]);
});

it('renders only the edited pair of inputs for a keystroke', async () => {
  expect(await listRenderedInputs(() => enterText('Alarm', '90'))).toEqual([
    'Alarm',
    'Alarm deadband',
  ]);
});

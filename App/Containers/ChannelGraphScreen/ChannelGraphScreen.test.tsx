import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  runAction,
  scanAndConnect,
} from '../../../dev/testing';
import { dragCursor, layOutChart } from '../../../dev/testing/graphs/chartActions';

/** Opens channel 2, which read 80 °C for 10 s and then 60 °C for 10 s. */
async function renderChannelGraph() {
  const app = await renderApp({ monitors: [{ fixedTemperaturesC: { 2: 80 } }] });
  await scanAndConnect();
  await advanceTime(10_000);
  app.monitor.setChannelTemperature(2, 60);
  await advanceTime(10_000);
  await pressButton(/^Ch 2:/);
  await layOutChart();
  return app;
}

test('draws only the channel of the pressed card', async () => {
  await renderChannelGraph();
  expect(screen.getAllByTestId(/^line-/).map(line => line.props.testID)).toEqual(['line-channel2']);
});

test('shows the reading', async () => {
  await renderChannelGraph();
  expect(screen.getByLabelText('Reading: 60.0 °C')).toBeOnTheScreen();
});

test('shows the device’s peak, not the highest sample', async () => {
  const { monitor } = await renderChannelGraph();
  monitor.resetPeaks();
  await advanceTime(2000);
  expect(screen.getByLabelText('Device peak: 60.0 °C')).toBeOnTheScreen();
});

test('shows the margin to the alarm and that the sensor has no fault', async () => {
  await renderChannelGraph();
  expect(screen.getByText('35.0 °C below alarm. No sensor fault.')).toBeOnTheScreen();
});

test('shows a fault in place of the reading', async () => {
  const { monitor } = await renderChannelGraph();
  monitor.setChannelFault(2, 'shorted');
  await advanceTime(2000);
  expect(screen.getByLabelText('Reading: Shorted')).toBeOnTheScreen();
});

test('shows the value at the cursor with its time', async () => {
  await renderChannelGraph();
  await dragCursor(100);
  expect(screen.getByLabelText(/^At 14:05:0\d: 80\.0 °C$/)).toBeOnTheScreen();
});

test('gives a stale reading its time', async () => {
  const { monitor } = await renderChannelGraph();
  await runAction(() => monitor.powerOff());
  expect(screen.getByLabelText(/^At 14:05:2\d: 60\.0 °C, out of date$/)).toBeOnTheScreen();
});

test('exports the samples', async () => {
  const { fakes } = await renderChannelGraph();
  await pressButton('Export CSV');
  expect(fakes.fileSharer.sharedFiles[0].text).toContain('Ch 2 (°C)');
});

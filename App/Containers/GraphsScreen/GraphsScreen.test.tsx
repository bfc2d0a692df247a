import { screen } from '@testing-library/react-native';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import {
  advanceTime,
  connectToMonitor,
  LANDSCAPE_SIZE,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAction,
  scanAndConnect,
  setWindowSize,
} from '../../../dev/testing';
import {
  CHART_WIDTH,
  dragCursor,
  getDrawnPaths,
  layOutChart,
  openGraphs,
  selectWindow,
} from '../../../dev/testing/graphs/chartActions';
import { tempUnitChanged } from '../../Stores/AppSettings/slice';

const getToggle = name => screen.getByRole('checkbox', { name });
const getSummary = () => screen.getByRole('img', { name: /^Graph of/ }).props['aria-label'];

/** Opens Graphs after 20 s of channel 1 at 60 °C. */
async function renderGraphs(monitorOptions = {}) {
  const app = await renderApp({ monitors: [{ fixedTemperaturesC: { 1: 60 }, ...monitorOptions }] });
  await scanAndConnect();
  await advanceTime(20_000);
  await openGraphs();
  return app;
}

async function streamTemperature(monitor, tempC, durationMs) {
  monitor.setChannelTemperature(1, tempC);
  await advanceTime(durationMs);
}

describe('with one sample', () => {
  beforeEach(async () => {
    await renderApp({ monitors: [{ flags: { notificationIntervalMs: 8000 } }] });
    await scanAndConnect();
    await openTab('Graphs');
  });

  test('the empty state shows', () => {
    expect(screen.getByText('Collecting readings')).toBeOnTheScreen();
  });

  test('export is disabled', () => {
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('the second sample starts the graph', async () => {
    await advanceTime(8000);
    await layOutChart();
    expect(getDrawnPaths('line', 'channel1')[0]).toHaveLength(2);
  });
});

describe('series', () => {
  test('each enabled channel and both currents have a toggle', async () => {
    await renderGraphs();
    const names = screen
      .getAllByRole('checkbox')
      .map(toggle => toggle.props.accessibilityLabel.split(',')[0]);
    expect(names).toEqual([
      'Ch 1',
      'Ch 2',
      'Ch 3',
      'Ch 4',
      'Ch 5',
      'Ch 6',
      'Fan current',
      'Heater current',
    ]);
  });

  test('a toggle shows the latest value', async () => {
    const { monitor } = await renderGraphs();
    await streamTemperature(monitor, -12.5, 2000);
    expect(getToggle('Ch 1, −12.5 °C')).toHaveTextContent(/−12\.5/);
  });

  test('a toggle hides its line', async () => {
    await renderGraphs();
    await pressElement(getToggle(/^Ch 1/));
    expect(getDrawnPaths('line', 'channel1')).toEqual([]);
  });

  test('hiding both currents removes their plot', async () => {
    await renderGraphs();
    await pressElement(getToggle(/^Fan/));
    await pressElement(getToggle(/^Heater/));
    expect(screen.queryByText('Current A')).toBeNull();
  });

  test('a fault shows in place of the value', async () => {
    const { monitor } = await renderGraphs();
    monitor.setChannelFault(1, 'open');
    await advanceTime(2000);
    expect(getToggle('Ch 1, Open')).toBeOnTheScreen();
  });
});

describe('time window', () => {
  test('a shorter window leaves out older readings', async () => {
    const { monitor } = await renderGraphs();
    await streamTemperature(monitor, 75, 70_000);
    expect(getSummary()).toContain('Ch 1: 60.0 to 75.0 °C.');
    await selectWindow(1);
    expect(getSummary()).toContain('Ch 1: 75.0 to 75.0 °C.');
  });

  test('the choice survives a restart', async () => {
    const app = await renderGraphs();
    await selectWindow(15);
    await app.restart();
    await connectToMonitor('SIM8-20417');
    await advanceTime(4000);
    await openGraphs();
    expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
  });
});

describe('thresholds', () => {
  const listLabels = () =>
    screen.getAllByText(/^(Trip|Alarm|Fan|Heater) \d/).map(label => label.props.children);

  test('the lines are labelled with the monitor’s set points', async () => {
    await renderGraphs({ config: { thresholds: { ...DEFAULT_CONFIG.thresholds, tripC: 120.5 } } });
    expect(listLabels()).toEqual(['Trip 120.5', 'Alarm 95', 'Fan 70']);
  });

  test('the labels follow the unit', async () => {
    const { store } = await renderGraphs();
    await runAction(() => store.dispatch(tempUnitChanged('F')));
    expect(listLabels()).toEqual(['Trip 230', 'Alarm 203', 'Fan 158']);
  });
});

describe('cursor', () => {
  async function placeCursorInPast() {
    const app = await renderGraphs();
    await streamTemperature(app.monitor, 75, 10_000);
    await dragCursor(CHART_WIDTH / 2);
    return app;
  }

  test('every series shows its value at the cursor', async () => {
    await placeCursorInPast();
    expect(getToggle('Ch 1, 60.0 °C at the cursor')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { name: /at the cursor$/ })).toHaveLength(8);
  });

  test('it stays on its sample while frames arrive', async () => {
    await placeCursorInPast();
    const label = screen.getByText(/^At 14:05:0\d$/).props.children;
    await advanceTime(30_000);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test.each([
    ['its button is pressed', () => pressButton(/clear cursor$/)],
    ['its sample leaves the window', () => advanceTime(5 * 60_000)],
    ['the user leaves the tab', () => openTab('Dashboard').then(() => openTab('Graphs'))],
  ])('live values return when %s', async (_description, clearCursor) => {
    await placeCursorInPast();
    await clearCursor();
    expect(getToggle('Ch 1, 75.0 °C')).toBeOnTheScreen();
  });

  test('it survives rotation', async () => {
    await placeCursorInPast();
    await setWindowSize(LANDSCAPE_SIZE);
    expect(getToggle('Ch 1, 60.0 °C at the cursor')).toBeOnTheScreen();
  });
});

describe('ten minutes after the link is lost', () => {
  beforeEach(async () => {
    const { monitor } = await renderGraphs();
    await runAction(() => monitor.powerOff());
    await advanceTime(10 * 60_000);
  });

  test('the graph still has its data', () => {
    expect(getDrawnPaths('line', 'channel1')).toHaveLength(1);
  });

  test('the graph says when its data ends', () => {
    expect(screen.getByText(/^Ends 14:05:2\d$/)).toBeOnTheScreen();
  });

  test('the values are marked out of date', () => {
    expect(getToggle('Ch 1, 60.0 °C, out of date')).toBeOnTheScreen();
  });
});

describe('a "no value" encoding is never shown as a reading', () => {
  test('the toggle shows a dash', async () => {
    const { monitor } = await renderGraphs();
    await streamTemperature(monitor, null, 2000);
    expect(getToggle('Ch 1, No reading')).toHaveTextContent(/—/);
  });

  test('the line has a gap and does not dip', async () => {
    const { monitor } = await renderGraphs();
    await streamTemperature(monitor, null, 2000);
    await streamTemperature(monitor, 60, 6000);
    const lines = getDrawnPaths('line', 'channel1');
    expect(lines).toHaveLength(2);
    expect(new Set(lines.flat().map(point => point.y)).size).toBe(1);
  });
});

describe('one frame between two outages of 40 s', () => {
  beforeEach(async () => {
    const { monitor } = await renderGraphs();
    for (const streamingMs of [2000, 10_000]) {
      monitor.flags.hasStalledFrames = true;
      await advanceTime(40_000);
      monitor.flags.hasStalledFrames = false;
      await advanceTime(streamingMs);
    }
  });

  test('no line crosses the outages', () => {
    expect(getDrawnPaths('line', 'channel1')).toHaveLength(2);
  });

  test('the single sample is a dot', () => {
    expect(getDrawnPaths('dots', 'channel1')).toHaveLength(1);
  });
});

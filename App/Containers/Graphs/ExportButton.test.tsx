import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAction,
  scanAndConnect,
  startDemo,
} from '../../../dev/testing';
import { selectWindow } from '../../../dev/testing/graphs/chartActions';
import { tempUnitChanged } from '../../Stores/AppSettings/slice';

const FAILURE_TITLE = 'Could not export the CSV file';

async function renderGraphs({ streamingMs = 10_000, name = 'T2', ...monitorOptions } = {}) {
  const app = await renderApp({ monitors: [{ name, ...monitorOptions }] });
  await scanAndConnect(name);
  await advanceTime(streamingMs);
  await openTab('Graphs');
  return app;
}

async function exportFile({ fakes }) {
  await pressButton('Export CSV');
  const file = fakes.fileSharer.sharedFiles.at(-1);
  return { ...file, rows: Papa.parse(file.text, { header: true, skipEmptyLines: true }).data };
}

describe('Acceptance check 9: export after 5 min of streaming', () => {
  async function exportFiveMinutes(flags = {}) {
    const app = await renderGraphs({ streamingMs: 5 * 60_000, flags });
    await selectWindow(5);
    return exportFile(app);
  }

  test('the share sheet opens with a CSV named after the monitor and the time', async () => {
    expect(await exportFiveMinutes()).toMatchObject({
      fileName: 'T2_20260312-1410.csv',
      mimeType: 'text/csv',
    });
  });

  test('the file has a header', async () => {
    expect((await exportFiveMinutes()).text).toMatch(/^\uFEFFTimestamp,Ch 1 \(°C\),/);
  });

  test.each([
    ['notifications every 2 s', {}],
    ['notifications every 0.5 s', { notificationIntervalMs: 500 }],
    ['polling', { isPollOnly: true }],
  ])('the file has about 150 rows with %s', async (_description, flags) => {
    const { rows } = await exportFiveMinutes(flags);
    expect(Math.abs(rows.length - 150)).toBeLessThanOrEqual(1);
  });
});

describe('a name that is not a valid file name', () => {
  test.each([
    ['T1/Bay #2', 'T1_Bay_2_20260312-1405.csv'],
    ['C4:7F:51:0A:20:41', 'C4_7F_51_0A_20_41_20260312-1405.csv'],
  ])('%s gives a complete file named %s', async (name, expectedFileName) => {
    const { fileName, rows } = await exportFile(await renderGraphs({ name }));
    expect(fileName).toBe(expectedFileName);
    expect(rows.length).toBeGreaterThanOrEqual(6);
  });
});

test('a "no value" encoding is an empty cell', async () => {
  const { rows } = await exportFile(await renderGraphs({ fixedTemperaturesC: { 1: null } }));
  expect(rows[0]['Ch 1 (°C)']).toBe('');
});

test('the file has only the selected window', async () => {
  const app = await renderGraphs({ streamingMs: 3 * 60_000 });
  await selectWindow(1);
  expect((await exportFile(app)).rows).toHaveLength(30);
});

test('the file has a channel whose line is hidden', async () => {
  const app = await renderGraphs({ fixedTemperaturesC: { 1: 60 } });
  await pressElement(screen.getByRole('checkbox', { name: /^Ch 1/ }));
  expect((await exportFile(app)).rows[0]['Ch 1 (°C)']).toBe('60.0');
});

test('the file is in °C while the app shows °F', async () => {
  const app = await renderGraphs({ fixedTemperaturesC: { 1: 60 } });
  await runAction(() => app.store.dispatch(tempUnitChanged('F')));
  expect((await exportFile(app)).rows[0]['Ch 1 (°C)']).toBe('60.0');
});

test('the samples can be exported long after the link is lost', async () => {
  const app = await renderGraphs();
  const { text } = await exportFile(app);
  await runAction(() => app.monitor.powerOff());
  await advanceTime(2 * 60 * 60_000);
  expect((await exportFile(app)).text).toContain(text);
});

test('a Demo file has "Demo" in its name', async () => {
  const app = await renderApp();
  await startDemo();
  await advanceTime(4000);
  await openTab('Graphs');
  expect((await exportFile(app)).fileName).toMatch(/^Demo/);
});

test('a double tap shares once', async () => {
  const { fakes } = await renderGraphs();
  fakes.fileSharer.openDurationMs = 5000;
  await pressButton('Export CSV');
  await pressButton('Export CSV');
  expect(fakes.fileSharer.sharedFiles).toHaveLength(1);
});

test('a dismissed sheet is not an error', async () => {
  await exportFile(await renderGraphs());
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

describe('a failed write', () => {
  async function failExport() {
    const app = await renderGraphs();
    app.fakes.fileSharer.failsWrites = true;
    await pressButton('Export CSV');
    return app;
  }

  test('is reported', async () => {
    await failExport();
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { fakes } = await failExport();
    fakes.fileSharer.failsWrites = false;
    await pressButton('Export CSV');
    expect(fakes.fileSharer.sharedFiles).toHaveLength(1);
  });
});

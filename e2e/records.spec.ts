import { readFile } from 'node:fs/promises';

import { CONFIG_SECTIONS, SECTION_TITLES, type DeviceConfig } from '../App/Models/DeviceConfig';
import { SAMPLE_MONITORS } from '../dev/FakeServices/sampleMonitors';
import { DEFAULT_CONFIG } from '../dev/FakeTransport/defaultConfig';
import { VERSION_1_TEXT } from '../dev/testing/records/settingsFileSamples';
import { expect, test, type AppDriver } from './harness';

/** Long enough for a save that first waits for a frame. */
const SAVE_DURATION_MS = 3_000;

async function downloadText(app: AppDriver, buttonName: string) {
  const download = await app.receiveDownload(() => app.pressButton(buttonName));
  return readFile(await download.path(), 'utf8');
}

test('settings saved from one monitor read back equal from another, apart from the Modbus address', async ({
  app,
}) => {
  const config: DeviceConfig = JSON.parse(VERSION_1_TEXT).settings;
  const [source, target] = SAMPLE_MONITORS;
  await app.launch({ monitors: [{ ...source, config }, target] });
  await app.scanAndConnect(source.serial);
  await app.openTab('Device Info');
  const sourceText = await downloadText(app, 'Save settings to a file');
  await app.pressButton('Disconnect');

  await app.scanAndConnect(target.serial);
  await app.openTab('Device Info');
  await app.chooseFile(() => app.pressButton('Load settings from a file'), 'T2.json', sourceText);
  await app.pressButton('Load into forms');
  for (const title of CONFIG_SECTIONS.map(section => SECTION_TITLES[section])) {
    await app.pressButton(new RegExp(`^${title}, unsaved changes`));
    await app.pressButton(`Save ${title}`);
    await app.advanceTime(SAVE_DURATION_MS);
  }

  await app.openTab('Device Info');
  const targetFile = JSON.parse(await downloadText(app, 'Save settings to a file'));
  const expectedConfig = {
    ...config,
    modbus: { ...config.modbus, address: DEFAULT_CONFIG.modbus.address },
  };
  expect(targetFile.settings).toEqual(expectedConfig);
  expect(await app.evaluateFakes(({ monitors }) => monitors[1].config)).toEqual(expectedConfig);
});

test('a browser engine shows markup in the report as text', async ({ app, page }) => {
  const notes = '</pre><h1>変圧器</h1>\n<img src="x"> &amp; "quoted"';
  await app.launch();
  await app.scanAndConnect();
  await app.openTab('Device Info');
  await app.pressButton('Commissioning report');
  await app.enterText('Notes', notes);

  const reportPage = await page.context().newPage();
  await reportPage.setContent(await downloadText(app, 'Share PDF'));

  expect(await reportPage.locator('.notes').textContent()).toBe(notes);
});

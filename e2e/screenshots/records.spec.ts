import { DEFAULT_CONFIG } from '../../dev/FakeTransport/defaultConfig';
import { editSettingsFile, VERSION_1_TEXT } from '../../dev/testing/records/settingsFileSamples';
import { test, type AppDriver } from '../harness';

const FILE_NAME = 'Substation_4_T2_settings_20260312-1405.json';
const TOAST_DURATION_MS = 8_000;

function loadFile(app: AppDriver, text: string, fileName = FILE_NAME) {
  return app.chooseFile(() => app.pressButton('Load settings from a file'), fileName, text);
}

test.describe('with a monitor', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ monitors: [{ name: 'Substation 4 · T3' }] });
    await app.scanAndConnect('Substation 4');
  });

  test('loading a settings file', async ({ app, page, captureScreen }) => {
    await app.openTab('Device Info');
    await loadFile(app, VERSION_1_TEXT);
    await captureScreen('settings-file-preview');
    await page
      .getByRole('checkbox', { name: /^Modbus address/ })
      .evaluate(row => row.scrollIntoView({ block: 'center' }));
    await captureScreen('settings-file-address');
    await app.pressButton('Load into forms');
    await captureScreen('settings-file-loaded');
  });

  test('settings files that need an explanation', async ({ app, captureScreen }) => {
    await app.openTab('Device Info');
    await loadFile(app, editSettingsFile({ settings: DEFAULT_CONFIG }));
    await captureScreen('settings-file-identical');
    await app.pressButton('OK');
    await loadFile(app, 'Timestamp,Ch 1', 'Readings.csv');
    await captureScreen('settings-file-wrong');
    await app.pressButton('OK');
    await loadFile(
      app,
      editSettingsFile({
        'settings.thresholds.tripC': 300,
        'settings.fansHeater.heater.currentFaultHighA': 0.2,
      }),
    );
    await captureScreen('settings-file-invalid');
    await app.pressButton('OK');
    await loadFile(app, editSettingsFile({ 'settings.outputs.analogOut.sourceChannel': 7 }));
    await captureScreen('settings-file-save-order');
  });

  test('saving settings that break a rule', async ({ app, captureScreen }) => {
    await app.openTab('Device Info');
    await app.evaluateFakes(({ monitors: [monitor] }) =>
      monitor.setSection('thresholds', { ...monitor.config.thresholds, tripC: 90 }),
    );
    await app.pressButton('Save settings to a file');
    await captureScreen('settings-file-save-invalid');
  });

  test('saving a settings file without a link', async ({ app, captureScreen }) => {
    await app.openTab('Device Info');
    await app.evaluateFakes(({ monitors }) => monitors[0].powerOff());
    await app.pressButton('Save settings to a file');
    await captureScreen('settings-file-save-stale');
  });

  test('restoring thresholds', async ({ app, page, captureScreen }) => {
    await app.openTab('Configuration');
    await app.pressButton(/^Thresholds/);
    await app.enterText('Trip', '82');
    await app.enterText('Alarm', '76');
    await app.pressButton('Save Thresholds');
    await app.pressButton('Save anyway');
    await app.advanceTime(TOAST_DURATION_MS);
    await page.getByRole('button', { name: /^Restore/ }).scrollIntoViewIfNeeded();
    await captureScreen('restore-notice');
    await app.openTab('Device Info');
    await app.pressButton('Disconnect');
    await captureScreen('disconnect-changed-thresholds');
    await app.pressButton('Stay');
    await app.openTab('Configuration');
    await app.pressButton(/^Restore/);
    await captureScreen('restore-sheet');
    await app.pressButton('Cancel');
    await app.enterText('Trip', '90');
    await app.pressButton(/^Restore/);
    await captureScreen('restore-sheet-unsaved-edits');
  });

  test('disconnecting with an unconfirmed save and an unshared report', async ({
    app,
    captureScreen,
  }) => {
    await app.openTab('Device Info');
    await app.pressButton('Commissioning report');
    await app.enterText('Site', 'Riverside');
    await app.pressButton('Back');
    await app.openTab('Configuration');
    await app.pressButton(/^Thresholds/);
    await app.enterText('Trip', '105');
    await app.evaluateFakes(({ monitors: [monitor] }) => {
      monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected' });
      monitor.addDropListener(() => (monitor.flags.isHeldByAnotherPhone = true));
    });
    await app.pressButton('Save Thresholds');
    await app.advanceTime(TOAST_DURATION_MS);
    await app.openTab('Device Info');
    await app.pressButton('Discard');
    await app.pressButton('Disconnect');
    await captureScreen('disconnect-unconfirmed');
  });

  test('an unconfirmed Modbus save', async ({ app, captureScreen }) => {
    await app.openTab('Configuration');
    await app.pressButton(/^Modbus/);
    await app.enterText('Modbus address', '17');
    await app.evaluateFakes(({ monitors: [monitor] }) => {
      monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected' });
      monitor.addDropListener(() => monitor.isPowered && monitor.powerOff());
    });
    await app.pressButton('Save Modbus');
    await app.openTab('Device Info');
    await app.pressButton('Discard');
    await loadFile(app, VERSION_1_TEXT);
    await captureScreen('settings-file-unconfirmed');
    await app.pressButton('Cancel');
    await app.pressButton('Disconnect');
    await captureScreen('disconnect-unconfirmed-section');
  });
});

test('Demo scenarios', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.startDemo();
  await app.pressButton(/^DEMO/);
  await captureScreen('demo-scenarios');
  await app.pressElement(page.getByRole('radio', { name: /^Bad connection/ }));
  await app.advanceTime(4_000);
  await captureScreen('demo-scenario-running');
  await app.openTab('Graphs');
  await captureScreen('demo-scenario-graphs');
});

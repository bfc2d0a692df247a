import { expect, test } from './harness';

test('the Dashboard of a scanned monitor shows its readings', async ({ app, page }) => {
  await app.launch({ monitors: [{ fixedTemperaturesC: { 1: 61.5 } }] });

  await app.scanAndConnect();

  await expect(page.getByRole('button', { name: /^Ch 1: 61\.5 °C/ })).toBeVisible();
});

test('lowering the alarm below the hottest reading switches the Alarm relay on', async ({
  app,
  page,
}) => {
  await app.launch({ monitors: [{ fixedTemperaturesC: { 2: 90 } }] });
  await app.scanAndConnect();
  await expect(page.getByLabel('Alarm relay: Off')).toBeVisible();

  await app.openTab('Configuration');
  await app.pressButton(/^Thresholds/);
  await app.enterText('Alarm', '85');
  await app.pressButton(/^Save/);
  await app.pressButton('Save anyway');
  await app.openTab('Dashboard');
  await app.advanceTime(2_000);

  await expect(page.getByLabel('Alarm relay: On')).toBeVisible();
});

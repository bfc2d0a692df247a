import { expect, test } from './harness';

test.beforeEach(async ({ app }) => {
  await app.launch({ monitors: [{ fixedTemperaturesC: { 2: 83.5 } }] });
  await app.scanAndConnect();
  await app.openTab('Configuration');
});

test('lowering the alarm below the hottest reading switches the Alarm chip on', async ({
  app,
  page,
}) => {
  await app.pressButton(/^Thresholds,/);
  await app.enterText('Alarm', '80');
  await app.pressButton('Save Thresholds');
  await expect(page.getByText(/expected to switch on the Alarm relay/)).toBeVisible();
  await app.pressButton('Save anyway');
  await app.advanceTime(2_000);
  await expect(page.getByText('Saved and verified')).toBeVisible();

  await app.openTab('Dashboard');
  await expect(page.getByLabel(/^Alarm relay: on$/i)).toBeVisible();
});

test('live frames do not disturb typing', async ({ app, page }) => {
  await app.pressButton(/^Thresholds,/);
  const alarm = page.getByRole('textbox', { name: 'Alarm', exact: true });
  await alarm.clear();
  for (const character of '92,5') {
    await page.keyboard.type(character);
    await app.advanceTime(2_000);
  }
  await expect(alarm).toBeFocused();
  await expect(alarm).toHaveValue('92,5');
});

test('the focused field and its error stay in view when the window shrinks', async ({
  app,
  page,
}) => {
  await app.pressButton(/^Thresholds,/);
  const heater = page.getByRole('textbox', { name: 'Heater on', exact: true });
  await heater.focus();
  // The height that a keyboard leaves.
  await page.setViewportSize({ width: 390, height: 480 });
  await app.waitForReaction();
  await expect(page.getByText('On at 5, off at 8 °C')).toBeInViewport({ ratio: 1 });

  await app.enterText('Heater on', '-41');
  await expect(heater).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Heater on must be from −40 to 250 °C')).toBeInViewport({ ratio: 1 });
});

test('the result of a save scrolls into view', async ({ app, page }) => {
  await app.evaluateFakes(({ monitors }) => (monitors[0].flags.hasReadBackMismatch = true));
  await app.pressButton(/^Thresholds,/);
  await app.enterText('Alarm', '90');
  await app.pressButton('Save Thresholds');
  await app.waitForReaction();
  await expect(page.getByLabel(/^Alarm: requested 90 °C/)).toBeInViewport({ ratio: 1 });
});

test('leaving with an unsaved change asks first', async ({ app, page }) => {
  await app.pressButton(/^Modbus,/);
  await app.enterText('Modbus address', '12');
  await app.pressButton('Back');
  await app.pressButton('Stay');
  await expect(page.getByRole('textbox', { name: 'Modbus address' })).toHaveValue('12');

  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(page.getByRole('button', { name: 'Demo', exact: true })).toBeVisible();
  expect(await app.evaluateFakes(({ monitors }) => monitors[0].counters.writeCount)).toBe(0);
});

import { expect, test } from './harness';

test.use({ viewport: { width: 1440, height: 920 }, hasPhoneFrame: true });

test.beforeEach(({ app }) => app.launch());

test('turning Bluetooth off disables Scan', async ({ app, page }) => {
  await page.getByLabel('Bluetooth').selectOption('Off');
  await app.waitForReaction();

  await expect(app.screen.getByRole('button', { name: 'Scan' })).toBeDisabled();
});

test('denying the permission makes the app ask for it', async ({ app, page }) => {
  await page.getByLabel('Permission').selectOption('Denied');
  await app.waitForReaction();

  await expect(app.screen.getByRole('button', { name: 'Allow Bluetooth' })).toBeVisible();
});

test('a monitor that is out of range is not found', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'SIM8-20533' }).check();
  await page.getByLabel('In range').uncheck();

  await app.scanForMonitors();

  await expect(app.screen.getByRole('button', { name: /^SIM8-/ })).toHaveText([
    /SIM8-20417/,
    /SIM8-18062/,
  ]);
});

test('the theme applies to the phone', async ({ page }) => {
  await page.emulateMedia({ colorScheme: null });

  await page.getByLabel('Theme').selectOption('Dark');

  await expect
    .poll(() => page.frames()[1].evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches))
    .toBe(true);
});

test.describe('while connected', () => {
  test.beforeEach(({ app }) => app.scanAndConnect());

  test('turning the power off starts a reconnection', async ({ app, page }) => {
    await app.pressElement(page.getByLabel('Power'));

    await expect(app.screen.getByText('Reconnecting 1 of 5')).toBeVisible();
  });

  test('stalled frames make the readings stale', async ({ app, page }) => {
    await page.getByLabel('Stalled frames').check();
    await app.advanceTime(12_000);

    await expect(app.screen.getByText('Readings are out of date')).toBeVisible();
  });

  test('a sensor fault appears on its channel', async ({ app, page }) => {
    await page.getByLabel('Channel 4').selectOption('Shorted');
    await app.advanceTime(2_000);

    await expect(app.screen.getByRole('button', { name: /^Ch 4: .*shorted/i })).toBeVisible();
  });

  test('five minutes in the background end the link', async ({ app, page }) => {
    await page.getByLabel('App in background').check();
    await app.advanceTime(301_000);
    await app.pressElement(page.getByLabel('App in background'));

    await expect(app.screen.getByText('Disconnected', { exact: true }).last()).toBeVisible();
  });

  test('rotation keeps the session', async ({ app, page }) => {
    await app.pressElement(page.getByLabel('Landscape'));

    expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 844, height: 390 });
    await expect(app.screen.getByText('Connected', { exact: true }).last()).toBeVisible();
  });
});

import { expect, test } from './harness';

test('a scan finds three monitors', async ({ app, page }) => {
  await app.launch();

  await app.scanForMonitors();

  await expect(page.getByRole('button', { name: /^SIM8-/ })).toHaveCount(3);
});

test('a remembered monitor survives a reload', async ({ app, page }) => {
  await app.launch();
  await app.scanAndConnect('SIM8-20533');

  await app.reload();

  await expect(page.getByRole('button', { name: /^SIM8-20533, Last connected/ })).toBeVisible();
});

import { expect, test } from './harness';

test('a long-press opens the sheet without connecting', async ({ app, page }) => {
  await app.launch();
  await app.scanAndConnect();
  await app.reload();
  await app.longPressElement(page.getByRole('button', { name: /^SIM8-20417/ }));
  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  expect(await app.evaluateFakes(({ monitors }) => monitors[0].counters.activeLinkCount)).toBe(0);
});

import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, test, type AppDriver } from './harness';

async function openGraphs(app: AppDriver, streamingMs: number) {
  await app.launch();
  await app.scanAndConnect();
  await app.openTab('Device Info');
  await app.advanceTime(streamingMs);
  await app.openTab('Graphs');
}

/** Drags one finger from the middle of the chart. */
async function dragFinger(app: AppDriver, page: Page, distanceX: number, distanceY: number) {
  const STEP_COUNT = 10;
  const box = (await page.getByRole('img', { name: /^Graph of/ }).boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (distanceX * step) / STEP_COUNT;
    const y = box.y + box.height / 2 + (distanceY * step) / STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.waitForReaction();
}

test('the file exported after 5 minutes has about 150 rows and a header', async ({ app, page }) => {
  await openGraphs(app, 5 * 60_000);
  await app.pressElement(page.getByRole('radio', { name: '5 min', exact: true }));
  const download = await app.receiveDownload(() => app.pressButton('Export CSV'));

  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(download.suggestedFilename()).toMatch(/_20260312-1410\.csv$/);
  expect(header).toMatch(/^\uFEFFTimestamp,Ch 1 .*\(°C\),/);
  expect(Math.abs(rows.length - 150)).toBeLessThanOrEqual(1);
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  const locateCursor = (page: Page) => page.getByRole('button', { name: /clear cursor$/ });

  test('a horizontal drag moves the cursor', async ({ app, page }) => {
    await openGraphs(app, 5 * 60_000);
    await dragFinger(app, page, -80, 4);
    await expect(locateCursor(page)).toHaveText(/At 14:05:/);
  });

  test('a vertical drag scrolls and places no cursor', async ({ app, page }) => {
    await openGraphs(app, 10_000);
    await dragFinger(app, page, 4, -180);
    await expect(page.getByRole('radio', { name: '1 min' })).not.toBeInViewport();
    await expect(locateCursor(page)).toHaveCount(0);
  });
});

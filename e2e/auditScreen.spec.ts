import { expect, test } from './harness';
import { auditScreen } from './harness/auditScreen';

const TARGET_STYLE = 'width: 48px; height: 48px';
const WIDE_TEXT = '<div dir="auto" style="width: 120px">Top oil</div>';

test('the audit accepts a named 48-point control', async ({ page }) => {
  await page.setContent(`<button style="${TARGET_STYLE}">Save</button>`);

  expect(await auditScreen(page)).toEqual([]);
});

test('the audit reports a control that has only an icon', async ({ page }) => {
  await page.setContent(`<button style="${TARGET_STYLE}">\u{F0210}</button>`);

  expect(await auditScreen(page)).toEqual([expect.stringContaining('No accessible name')]);
});

test('the audit reports a 47-point control', async ({ page }) => {
  await page.setContent('<button style="width: 48px; height: 47px">Save</button>');

  expect(await auditScreen(page)).toEqual(['Target is 48x47, below 48: "Save"']);
});

test('the audit reports text that is wider than its container', async ({ page }) => {
  await page.setContent(`<div style="width: 100px">${WIDE_TEXT}</div>`);

  expect(await auditScreen(page)).toEqual(['Overflows horizontally by 20: "Top oil"']);
});

test('the audit accepts wide text in a horizontal scroll view', async ({ page }) => {
  await page.setContent(`<div style="width: 100px; overflow-x: auto">${WIDE_TEXT}</div>`);

  expect(await auditScreen(page)).toEqual([]);
});

import { expect, type Page } from '@playwright/test';
import { dragFileRow, importFixture, openImportsScreen } from '../dev/browser/importPage';
import { openPreview, pressButton } from '../dev/browser/previewPage';
import { makeCalls, test } from './fixtures';

const FILE_NAME = 'metatrader5-weekly-utf16-no-header.csv';

async function openPreviewWithFile(page: Page) {
  await openPreview(page);
  await openImportsScreen(page);
  await importFixture(page, FILE_NAME);
  await pressButton(page, 'Dismiss');
}

test('an imported file keeps its position after a reload', async ({ page }) => {
  await openPreviewWithFile(page);
  await pressButton(page, `${FILE_NAME}. 1W · 33 candles`);
  await makeCalls(page, 3);

  await page.reload();

  await pressButton(page, /^Market menu/);
  await expect(page.getByRole('button', { name: `${FILE_NAME}. Candle 30 of 33` })).toBeVisible();
});

test('swiping a file to the left deletes it after confirmation', async ({ page }) => {
  await openPreviewWithFile(page);
  await dragFileRow(page, FILE_NAME, 150);
  await page.mouse.up();
  await pressButton(page, 'Delete file');
  await expect(page.getByText('No files yet')).toBeVisible();
});

test('a cancelled swipe leaves the file usable', async ({ page }) => {
  await openPreviewWithFile(page);
  await dragFileRow(page, FILE_NAME, 150);
  await page.mouse.up();
  await pressButton(page, 'Cancel');
  await pressButton(page, `${FILE_NAME}. 1W · 33 candles`);
  await expect(page.getByRole('button', { name: 'Flat', exact: true })).toBeVisible();
});

test('a short swipe neither deletes nor opens the file', async ({ page }) => {
  await openPreviewWithFile(page);
  await dragFileRow(page, FILE_NAME, 20);
  await page.mouse.up();
  await pressButton(page, `Delete ${FILE_NAME}`);
  await expect(page.getByText('Delete this file?')).toBeVisible();
});

test('a rejected file is explained', async ({ page }) => {
  await openPreview(page);
  await openImportsScreen(page);
  await importFixture(page, 'yahoo-monthly.csv');
  await expect(page.getByText('Timeframe not supported')).toBeVisible();
});

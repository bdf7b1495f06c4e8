import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../dev/browser/previewPage';
import { createStorageEntries } from '../dev/demoData';
import { playDemoSession } from '../dev/demoSession';
import { makeCalls, test } from './fixtures';

const LOG_ROW_NAME = /^(Right|Wrong)\. Called/;

async function openScore(page, callCount) {
  await openPreview(page, { storageEntries: createStorageEntries(playDemoSession({ callCount })) });
  await openTab(page, 'Score');
}

test('a call reopens with its chart after a shuffle and a reload', async ({ page }) => {
  await openPreview(page);
  await makeCalls(page, 1);
  await pressButton(page, 'Flat');
  const chartSummary = await page.getByTestId('candle-chart').getAttribute('aria-label');
  await pressButton(page, /^Shuffle/);
  await expect(page.getByRole('button', { name: 'Flat', exact: true })).toBeEnabled();
  await page.reload();

  await openTab(page, 'Score');
  await page.getByRole('button', { name: LOG_ROW_NAME }).first().click();

  await expect(page.getByText('Call 2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: chartSummary })).toBeVisible();
});

test('the export has a header and one line for each call', async ({ page }) => {
  await openScore(page, 60);
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export all calls as CSV');
  const csvText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csvText.trimEnd().split('\r\n')).toHaveLength(61);
});

test('the matrix and the log are on opposite sides of the fold', async ({ page }) => {
  const windowSize = { width: 841, height: 701 };
  await page.setViewportSize(windowSize);
  await openScore(page, 20);
  const matrixBounds = await page.getByTestId('matrix-card').boundingBox();
  const rowBounds = await page.getByRole('button', { name: LOG_ROW_NAME }).first().boundingBox();
  expect(matrixBounds.x + matrixBounds.width).toBeLessThan(windowSize.width / 2);
  expect(rowBounds.x).toBeGreaterThan(windowSize.width / 2);
});

test('the log scrolls to its 50th call', async ({ page }) => {
  await openScore(page, 60);
  await page.getByTestId('matrix-card').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByRole('button', { name: /50 min ago$/ })).toBeInViewport();
});

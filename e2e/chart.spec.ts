import { expect, type Page } from '@playwright/test';
import { openPreview, pressButton } from '../dev/browser/previewPage';
import { test } from './fixtures';

/** Presses the pointer at `x` points from the chart's left edge, near its top. */
async function pressChart(page: Page, x: number) {
  await openPreview(page);
  await pressButton(page, 'Dismiss introduction');
  const chartBounds = await page.getByTestId('candle-chart').boundingBox();
  const y = chartBounds.y + 30;
  await page.getByTestId('candle-chart').hover({ position: { x, y: 30 } });
  await page.mouse.down();
  return {
    readout: page.getByTestId('crosshair-readout'),
    chartWidth: chartBounds.width,
    dragTo: (targetX: number) => page.mouse.move(chartBounds.x + targetX, y, { steps: 4 }),
  };
}

test('a drag moves the crosshair from a candle to the hidden open', async ({ page }) => {
  const { readout, chartWidth, dragTo } = await pressChart(page, 60);
  await expect(readout).toHaveText(/O[\d,.]+H[\d,.]+L[\d,.]+C[\d,.]+$/);
  await dragTo(chartWidth - 10);
  await expect(readout).toHaveText(/O[\d,.]+$/);
});

test('the readout stays clear of the pointer across the chart', async ({ page }) => {
  const { readout, chartWidth, dragTo } = await pressChart(page, 30);
  for (let x = 40; x < chartWidth; x += 25) {
    await dragTo(x);
    await expect(async () => {
      const bounds = await readout.boundingBox();
      expect(x < bounds.x || x > bounds.x + bounds.width).toBe(true);
    }).toPass();
  }
});

test('the crosshair ends on release', async ({ page }) => {
  const { readout, dragTo } = await pressChart(page, 60);
  await dragTo(120);
  await expect(readout).toBeVisible();
  await page.mouse.up();
  await expect(readout).toBeHidden();
});

test('a drag from the left edge is left to the back swipe', async ({ page }) => {
  const { readout, dragTo } = await pressChart(page, 10);
  await dragTo(120);
  await expect(readout).toBeHidden();
});

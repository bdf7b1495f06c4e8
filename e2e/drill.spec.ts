import { expect } from '@playwright/test';
import { openPreview, pressButton } from '../dev/browser/previewPage';
import { makeCalls, test } from './fixtures';

for (const [timeframeLabel, sourceName] of [
  ['1W', 'EUR/USD'],
  ['4H', 'Bitcoin'],
]) {
  test(`the position after 20 calls on ${sourceName} survives a reload`, async ({ page }) => {
    const sourcePattern = new RegExp(`^${sourceName}`);
    await openPreview(page);
    await pressButton(page, /^Market menu/);
    await pressButton(page, timeframeLabel);
    await pressButton(page, sourcePattern);
    await makeCalls(page, 20);
    const chartSummary = await page.getByTestId('candle-chart').getAttribute('aria-label');

    await page.reload();

    await expect(page.getByTestId('candle-chart')).toHaveAttribute('aria-label', chartSummary);
    await pressButton(page, /^Market menu/);
    await expect(page.getByRole('button', { name: sourcePattern })).toContainText('Candle 101 of');
  });
}

test('the chart keeps its size between the call and the reveal', async ({ page }) => {
  await openPreview(page);
  await makeCalls(page, 1);
  const chartBounds = await page.getByTestId('candle-chart').boundingBox();
  await pressButton(page, 'Flat');
  await expect(page.getByTestId('revealed-candle')).toBeVisible();
  expect(await page.getByTestId('candle-chart').boundingBox()).toEqual(chartBounds);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /^Market menu/);
  await page.getByRole('heading', { name: 'Markets' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

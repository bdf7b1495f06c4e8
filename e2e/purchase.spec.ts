import { expect } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../dev/browser/previewPage';
import { createStorageEntries } from '../dev/demoData';
import { BULL_PRICES, createUniformSetData } from '../test/candleFixtures';
import { makeCalls, test } from './fixtures';

test('a purchase after 30 calls keeps the streak and allows call 31', async ({ page }) => {
  const storageEntries = createStorageEntries(createUniformSetData(BULL_PRICES));
  await openPreview(page, { storageEntries });
  // The 26th call is Flat, which is wrong on every candle of this set.
  await makeCalls(page, 26);
  for (let callIndex = 26; callIndex < 30; callIndex += 1) {
    await pressButton(page, 'Expand bullish');
    await pressButton(page, 'Next candle');
  }

  await pressButton(page, 'Expand bullish');
  await expect(page.getByRole('dialog')).toContainText('streak of 4 carry over');
  await pressButton(page, 'Unlock for $9.99');
  await pressButton(page, 'Continue');
  await expect(page.getByText('4 in a row')).toBeVisible();

  await pressButton(page, 'Expand bullish');
  await pressButton(page, 'Next candle');
  await expect(page.getByText('5 in a row')).toBeVisible();
});

test('a toast is above the paywall', async ({ page }) => {
  await openPreview(page, { billingScript: { isUnreachable: true } });
  await openTab(page, 'Settings');
  await pressButton(page, 'Unlock');
  // Playwright clicks only an element that nothing covers.
  await page.getByRole('alert').filter({ hasText: 'Store unavailable, try later' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

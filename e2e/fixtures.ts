import { test as baseTest, expect, type Page } from '@playwright/test';
import { pressButton } from '../dev/browser/previewPage';

/** Fails any test in which the page logs or throws an error. */
export const test = baseTest.extend<{ consoleErrorCheck: void }>({
  consoleErrorCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

const GUESS_LABELS = ['Expand bullish', 'Flat', 'Expand bearish'];

export async function makeCalls(page: Page, callCount: number) {
  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    await pressButton(page, GUESS_LABELS[callIndex % GUESS_LABELS.length]);
    await pressButton(page, 'Next candle');
  }
  await expect(page.getByRole('button', { name: 'Flat', exact: true })).toBeEnabled();
}

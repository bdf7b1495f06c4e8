import path from 'node:path';
import { test, type Page } from '@playwright/test';
import { openPreview } from '../browser/previewPage';
import type { PreviewSetup } from '../browser/previewSetup';
import { createStorageEntries, type DemoData } from '../demoData';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_TIME_MS = 450;
const HIDE_DEVELOPMENT_UI =
  '.__expo_fast_refresh, #error-overlay, #error-toast { display: none !important }';

/** Window sizes in points, with the safe-area insets of a typical device of that size. */
const WINDOWS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 344, height: 882, insets: { top: 32, bottom: 16 } },
  { width: 466, height: 678, insets: { top: 24, bottom: 16 } },
  { width: 707, height: 823, insets: { top: 32, bottom: 16 } },
  { width: 841, height: 701, insets: { top: 32, bottom: 16 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 1194, height: 834, insets: { top: 24, bottom: 20 } },
];

interface Scenario {
  data?: DemoData;
  setup?: PreviewSetup;
  /** Brings the app from launch to the state, and waits for something that the state shows. */
  prepare: (page: Page) => Promise<void>;
  /** Set if the state does not survive a resize or expires. It is then prepared for each window. */
  isTransient?: boolean;
}

async function resizeWindow(
  page: Page,
  { width, height, insets }: (typeof WINDOWS)[number],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
  });
  await page.setViewportSize({ width, height });
}

/**
 * Captures one state in both themes at every window size, or at the comma-separated sizes in
 * SCREENSHOT_SIZES, as screenshots/<name>/<size>-<theme>.png.
 */
export function defineScreenshot(
  name: string,
  { data = {}, setup, prepare, isTransient }: Scenario,
): void {
  test(name, async ({ page }) => {
    const requestedSizes = process.env.SCREENSHOT_SIZES?.split(',');
    const windows = WINDOWS.filter(
      ({ width, height }) => requestedSizes?.includes(`${width}x${height}`) ?? true,
    );

    for (const [windowIndex, previewWindow] of windows.entries()) {
      await resizeWindow(page, previewWindow);
      if (windowIndex === 0 || isTransient) {
        await openPreview(page, {
          storageEntries: createStorageEntries(data),
          randomSeed: 1,
          ...setup,
        });
        await prepare(page);
      }
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS);
        const fileName = `${previewWindow.width}x${previewWindow.height}-${colorScheme}.png`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, name, fileName),
          style: HIDE_DEVELOPMENT_UI,
        });
      }
    }
  });
}

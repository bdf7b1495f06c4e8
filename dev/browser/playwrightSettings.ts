import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '../../scripts/findChromium';

const port = process.env.PREVIEW_PORT ?? '8081';

/** Runs Playwright against the preview on PREVIEW_PORT, and starts that server if necessary. */
export const PREVIEW_CONFIG: PlaywrightTestConfig = {
  outputDir: path.resolve(__dirname, '../../test-results'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first page load includes Metro's cold build.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: path.resolve(__dirname, '../..'),
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
};

import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from '../browser/playwrightSettings';

export default defineConfig(PREVIEW_CONFIG, {
  testMatch: '*.screenshots.ts',
  use: { deviceScaleFactor: 2 },
});

import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from '../dev/browser/playwrightSettings';

export default defineConfig(PREVIEW_CONFIG, { testMatch: '*.spec.ts' });

import type { Page } from '@playwright/test';
import type { PreviewSetup } from './previewSetup';

export async function openPreview(page: Page, setup: PreviewSetup = {}): Promise<void> {
  await page.addInitScript((previewSetup) => {
    window.previewSetup = previewSetup;
  }, setup);
  await page.goto('/');
}

/** A string `name` must equal the button's whole accessible name. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, tabName: 'Drill' | 'Score' | 'Settings'): Promise<void> {
  await page.getByLabel(`${tabName} tab`).click();
}

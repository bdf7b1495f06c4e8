import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './previewPage';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/csv');

export async function openImportsScreen(page: Page): Promise<void> {
  await pressButton(page, /^Market menu/);
  await pressButton(page, /^Import (a CSV file|or manage files)$/);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function importFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import a CSV file'),
  ]);
  await fileChooser.setFiles(file);
}

export function importFixture(page: Page, fileName: string): Promise<void> {
  return importFile(page, path.join(FIXTURE_DIRECTORY, fileName));
}

/** Drags the row of `fileName` to the left, and leaves the mouse button down. */
export async function dragFileRow(page: Page, fileName: string, distance: number): Promise<void> {
  const bounds = await page.getByText(fileName, { exact: true }).last().boundingBox();
  if (!bounds) throw new Error(`row of fileName ${fileName} is not visible`);
  const startX = bounds.x + bounds.width;
  await page.mouse.move(startX, bounds.y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, bounds.y, { steps: 10 });
}

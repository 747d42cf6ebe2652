import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';

/** Well over the app's long-press delay, so that a busy machine also starts the drag. */
const LONG_PRESS_MS = 1500;

/** A role query skips covered screens, which stay in the DOM. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function importPdfBytes(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import PDF').click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

/** In a browser, the development entry downloads a shared file. */
export async function downloadExport(page: Page, extension: 'pdf' | 'csv'): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, new RegExp(`^Share .+\\.${extension}$`)).click(),
  ]);
  return readFile(await download.path());
}

/** Long-presses `row`, and drops it under `targetRow` after a horizontal move of `offsetX`. */
export async function dragRowBelow(row: Locator, targetRow: Locator, offsetX: number) {
  const page = row.page();
  await row.hover();
  const targetBox = await targetRow.boundingBox();
  if (targetBox === null) throw new Error(`targetRow must be visible, got ${targetRow}`);

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  const { x, y, width, height } = targetBox;
  await page.mouse.move(x + width / 2 + offsetX, y + height, { steps: 10 });
  await page.mouse.up();
}

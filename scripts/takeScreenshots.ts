// Writes the README's pictures from the sample book of the development entry. Needs Chromium.

import type { Page } from 'playwright-core';

import { SAMPLE_TITLE } from '@/dev/sample/sampleBook';
import { startDevServer } from '@/test/e2e/devServer';
import { launchChromium } from '@/test/e2e/launchChromium';
import { openApp } from '@/test/e2e/openApp';
import { getButton } from '@/test/e2e/pageActions';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const TABLET_VIEWPORT = { width: 1180, height: 820 };
/** Lets the press animations end and the thumbnails render. */
const RENDER_DELAY_MS = 1500;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function captureScreens(page: Page): Promise<void> {
  await getButton(page, new RegExp(`^${SAMPLE_TITLE},`)).click();
  await saveScreenshot(page, 'outline');

  await getButton(page, 'Outline menu').click();
  await getButton(page, 'Find chapters for me').click();
  await getButton(page, /^Add \d+ bookmarks$/).waitFor();
  await getButton(page, /^1 The Ocean Basins,/).click();
  await saveScreenshot(page, 'review');
  await getButton(page, 'Back').click();

  await getButton(page, 'Export').click();
  await saveScreenshot(page, 'export');
  await getButton(page, 'Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Edit 2 Circulation').click();
  await saveScreenshot(page, 'item-dark');
  await getButton(page, 'Done').click();

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(TABLET_VIEWPORT);
  await getButton(page, /^2 Circulation,/).click();
  await saveScreenshot(page, 'tablet');
}

async function takeScreenshots(): Promise<void> {
  const browser = await launchChromium();
  const server = await startDevServer();
  try {
    const { page } = await openApp(browser, server.url);
    await captureScreens(page);
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

void takeScreenshots();

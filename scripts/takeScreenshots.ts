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
/** The app ignores a second click at one point within 400 ms. */
const CLICK_DELAY_MS = 500;

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.waitForTimeout(CLICK_DELAY_MS);
  await getButton(page, name).click();
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function captureScreens(page: Page): Promise<void> {
  await clickButton(page, new RegExp(`^${SAMPLE_TITLE},`));
  await saveScreenshot(page, 'outline');

  await clickButton(page, 'Outline menu');
  await clickButton(page, 'Find chapters for me');
  await getButton(page, /^Add \d+ bookmarks$/).waitFor();
  await clickButton(page, /^1 The Ocean Basins,/);
  await saveScreenshot(page, 'review');
  await clickButton(page, 'Review menu');
  await clickButton(page, 'Discard this review');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Export');
  await saveScreenshot(page, 'export');
  await clickButton(page, 'Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await clickButton(page, 'Edit 2 Circulation');
  await saveScreenshot(page, 'item-dark');
  await clickButton(page, 'Done');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(TABLET_VIEWPORT);
  await clickButton(page, /^2 Circulation,/);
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

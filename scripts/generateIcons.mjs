// Draws the app icons and the splash image into assets/. Needs Chromium; see CHROMIUM_PATH.

import { fileURLToPath } from 'node:url';

import { chromium } from 'playwright-core';

const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
const SIZE_PX = 1024;

/** Android shows the central 72 of an adaptive icon's 108 units, and may mask them to a circle. */
const ADAPTIVE_SCALE = 0.64;

/** The lines are holes, so the foreground also serves as Android's monochrome icon. */
const RIBBON_MASK = `
  <mask id="ribbon">
    <path fill="white" d="M364 192h296a72 72 0 0 1 72 72v548q0 42-36 21L530 733q-18-11-36 0L328 833
      q-36 21-36-21V264a72 72 0 0 1 72-72z" />
    <path stroke="black" stroke-width="48" stroke-linecap="round"
      d="M388 332H636M448 450H636M508 568H636" />
  </mask>`;

const HEADER_GRADIENT = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="#4F46E5" />
    <stop stop-color="#7C3AED" offset="0.5" />
    <stop stop-color="#EC4899" offset="1" />
  </linearGradient>`;

function drawBackground(cornerRadius) {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#gradient)" />`;
}

function drawRibbon(scale) {
  return `<rect width="100%" height="100%" fill="white" mask="url(#ribbon)"
    transform="scale(${scale})" transform-origin="center" />`;
}

const IMAGES = {
  'icon.png': drawBackground(0) + drawRibbon(1),
  'adaptive-icon-background.png': drawBackground(0),
  'adaptive-icon-foreground.png': drawRibbon(ADAPTIVE_SCALE),
  'splash-icon.png': drawBackground(230) + drawRibbon(1),
};

const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, shapes] of Object.entries(IMAGES)) {
  await page.setContent(`<body style="margin: 0">
    <svg width="${SIZE_PX}" height="${SIZE_PX}">${HEADER_GRADIENT}${RIBBON_MASK}${shapes}</svg>`);
  const path = fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();

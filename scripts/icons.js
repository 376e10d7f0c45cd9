// Draws every icon and splash image from assets/mark.svg, in Chromium.
const { readFileSync } = require('node:fs');

const { chromium } = require('@playwright/test');

const { chromiumLaunchOptions } = require('../e2e/support/chromium');
const { light } = require('../src/core/palettes.json');

const TILE = `background: ${light.brand}`;
const ROUNDED = `${TILE}; border-radius: 22%`;
const ONE_COLOUR = '--page: #000; --rings: #000; --truffle: none; --lines: none';

/** `scale` is the mark's share of the side. Android crops to a circle of about 61% of it. */
const IMAGES = {
  'assets/icon.png': { side: 1024, scale: 0.8, style: TILE },
  'assets/adaptive-icon.png': { side: 1024, scale: 0.54 },
  'assets/adaptive-icon-mono.png': { side: 1024, scale: 0.54, style: ONE_COLOUR },
  'assets/splash-light.png': { side: 640, scale: 0.8, style: ROUNDED },
  'assets/splash-dark.png': { side: 640, scale: 0.8 },
  'assets/favicon.png': { side: 96, scale: 0.9, style: ROUNDED },
  'public/icon-192.png': { side: 192, scale: 0.72, style: TILE },
  'public/icon-512.png': { side: 512, scale: 0.72, style: TILE },
};

async function main() {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [path, { side, scale, style = '' }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: side, height: side });
    await page.setContent(`<!doctype html><style>
      body { margin: 0 }
      div { height: 100vh; display: grid; place-items: center; ${style} }
      svg { width: ${scale * side}px }
    </style><div>${mark}</div>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();

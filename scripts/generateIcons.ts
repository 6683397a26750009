import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

// Renders the app icons and the splash image from assets/logo.svg.

const BACKGROUND_PATTERN = /<rect [^>]*\/>/;
/** Android masks an adaptive icon to its central two thirds. */
const ADAPTIVE_VIEW_BOX = 'viewBox="-16 -16 128 128"';

async function generateIcons(): Promise<void> {
  const logo = await readFile('assets/logo.svg', 'utf8');
  const foreground = logo
    .replace(BACKGROUND_PATTERN, '')
    .replace(/viewBox="[^"]*"/, ADAPTIVE_VIEW_BOX);
  const images = [
    { fileName: 'icon.png', size: 1024, svg: logo.replace(' rx="26"', '') },
    { fileName: 'splash-icon.png', size: 512, svg: logo },
    { fileName: 'adaptive-icon.png', size: 1024, svg: foreground },
    {
      fileName: 'monochrome-icon.png',
      size: 1024,
      svg: foreground.replace(/ stroke="#386857"/, '').replace(/#\w{6}/g, '#FFFFFF'),
    },
  ];

  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, svg } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();

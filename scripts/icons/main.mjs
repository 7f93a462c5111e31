import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../../dev/findChromium.mts';
import { BITMAPS, DRAWABLES } from './targets.mjs';

for (const { path, xml } of DRAWABLES) {
  await writeFile(path, xml);
  console.log(path);
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const { path, svg, sizePx } of BITMAPS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="display: grid; margin: 0">${svg}</body>`,
    );
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
} finally {
  await browser.close();
}

import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium.mts';
import type { PdfJob } from './pdfEndpoint.mts';

const POINTS_PER_INCH = 72;

/** Prints `html` in the local Chromium with scripts and network disabled. */
export async function printPdf({ html, paperSize, marginPoints }: PdfJob) {
  const margin = `${marginPoints / POINTS_PER_INCH}in`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Hinting snaps glyphs to screen pixels, which spaces printed text unevenly.
    args: ['--font-render-hinting=none'],
  });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      format: paperSize,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

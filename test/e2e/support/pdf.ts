import type { PDFDocumentProxy } from 'pdfjs-dist';

const PIXELS_PER_POINT = 1.5;
const BYTES_PER_PIXEL = 4;

async function readPdf<Result>(
  buffer: Buffer,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
) {
  // The legacy build is the one that supports Node.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(buffer) }).promise;
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
}

export function countPdfPages(buffer: Buffer) {
  return readPdf(buffer, async pdf => pdf.numPages);
}

/** The text of all pages, with each run of whitespace reduced to one space. */
export function extractPdfText(buffer: Buffer) {
  return readPdf(buffer, async pdf => {
    let text = '';
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      for (const item of (await page.getTextContent()).items) {
        if ('str' in item) {
          text += item.hasEOL ? `${item.str} ` : item.str;
        }
      }
      text += ' ';
    }
    return text.replace(/\s+/g, ' ').trim();
  });
}

/** Renders one page to RGBA `pixels` and to a `png` file's content. */
export function renderPdfPage(buffer: Buffer, pageNumber = 1) {
  return readPdf(buffer, async pdf => {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const width = Math.floor(viewport.width);
    const height = Math.floor(viewport.height);
    const { canvas, context } = pdf.canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    const pixels = Buffer.from(context.getImageData(0, 0, width, height).data);
    return { width, height, pixels, png: canvas.toBuffer('image/png') };
  });
}

/** Counts the pixels of a rendered page that are exactly `hexColor` (`#RRGGBB`). */
export function countPixels({ pixels }: { pixels: Buffer }, hexColor: string) {
  const expectedRgb = parseInt(hexColor.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    if (pixels.readUIntBE(offset, 3) === expectedRgb) {
      pixelCount += 1;
    }
  }
  return pixelCount;
}

import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import type { FilePath } from '../../../src/services/device/files';
import { readFile } from '../files/opfs';

const PIXELS_PER_POINT = 1.5;

GlobalWorkerOptions.workerSrc = workerUrl;

export async function* renderPdfPages(path: FilePath) {
  const file = await readFile(path);
  const pdf = await getDocument({ data: await file.arrayBuffer() }).promise;
  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.role = 'img';
      canvas.ariaLabel = `Page ${pageNumber} of ${pdf.numPages}`;
      await page.render({ canvas, viewport }).promise;
      yield canvas;
    }
  } finally {
    await pdf.destroy();
  }
}

import { stat } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { UserError } from '../../../domain/errors';
import {
  PAGE_MARGIN_POINTS,
  type PdfPrinter,
  type PrintRequest,
} from '../pdfPrinter';
import { fileStore } from './fileStore';
import { moveToDestination } from './sandbox';

const PAPER_SIZE_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

// The library has no timeout on iOS. On Android it rejects after 30 s.
const PRINT_TIMEOUT_MS = 60_000;

/** Android ignores the `padding` option, and iOS ignores `@page`. */
function addPageMargin(html: string): string {
  return Platform.OS === 'android'
    ? `${html}<style>@page { margin: ${PAGE_MARGIN_POINTS}pt; }</style>`
    : html;
}

/** Resolves to the absolute path of a temporary PDF. */
function renderPdf({ html, paperSize }: PrintRequest): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    generatePDF({
      html: addPageMargin(html),
      ...PAPER_SIZE_POINTS[paperSize],
      padding: PAGE_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    })
      .then(result => resolve(result.filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function writePdf(request: PrintRequest): Promise<void> {
  try {
    const temporaryPath = await renderPdf(request);
    // iOS resolves even when its write failed, in which case stat rejects.
    if ((await stat(temporaryPath)).size === 0) {
      throw new Error('generatePDF wrote an empty file');
    }
    await fileStore.remove(request.destination);
    await moveToDestination(temporaryPath, request.destination);
  } catch {
    throw new UserError('device.errors.pdfFailed');
  }
}

// An overlapping call rejects on Android and orphans the first promise on iOS.
const mutex = new Mutex();

export const pdfPrinter: PdfPrinter = {
  printToFile: request => mutex.runExclusive(() => writePdf(request)),
};

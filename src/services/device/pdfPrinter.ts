import type { FilePath } from './files';

export type PaperSize = 'A4' | 'Letter';

/** The printer applies this margin on every side; templates set no `@page`. */
export const PAGE_MARGIN_POINTS = 36;

export interface PrintRequest {
  html: string;
  paperSize: PaperSize;
  /** Replaced when it exists. */
  destination: FilePath;
}

export interface PdfPrinter {
  printToFile(request: PrintRequest): Promise<void>;
}

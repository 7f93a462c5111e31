/** Accepts a POST of `PdfJob` as JSON and returns the PDF. */
export const PDF_ENDPOINT = '/print-pdf';

export interface PdfJob {
  html: string;
  paperSize: string;
  marginPoints: number;
}

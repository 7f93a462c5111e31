import { z } from 'zod';

/** Accepts a POST of `PdfJob` as JSON and returns the PDF. */
export const PDF_ENDPOINT = '/print-pdf';

export const pdfJobSchema = z.object({
  html: z.string(),
  paperSize: z.enum(['A4', 'Letter']),
  marginPoints: z.number().nonnegative(),
});

export type PdfJob = z.infer<typeof pdfJobSchema>;

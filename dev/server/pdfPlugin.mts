import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';
import { PDF_ENDPOINT } from './pdfEndpoint.mts';
import { printPdf } from './printPdf.mts';

const MAX_HTML_BYTES = 100 * 1024 * 1024;

const pdfJobSchema = z.object({
  html: z.string(),
  paperSize: z.enum(['A4', 'Letter']),
  marginPoints: z.number().nonnegative(),
});

function sendError(response: ServerResponse, status: number, message: string) {
  response.writeHead(status, { 'Content-Type': 'text/plain' }).end(message);
}

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
) {
  const { headers, method } = request;
  const origin = `http://${headers.host}`;
  if (method !== 'POST' || headers.origin !== origin) {
    return sendError(response, 403, 'Only same-origin POST is accepted.');
  }
  if (Number(headers['content-length'] ?? Infinity) > MAX_HTML_BYTES) {
    return sendError(
      response,
      413,
      `Content-Length must be at most ${MAX_HTML_BYTES}.`,
    );
  }
  const job = pdfJobSchema.safeParse(await json(request).catch(() => null));
  if (!job.success) {
    return sendError(response, 400, job.error.message);
  }
  const pdf = await printPdf(job.data);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

function mountEndpoint(server: ViteDevServer | PreviewServer) {
  server.middlewares.use(PDF_ENDPOINT, (request, response) => {
    handlePrintRequest(request, response).catch((error: Error) => {
      server.config.logger.error(error.message);
      sendError(response, 500, error.message);
    });
  });
}

export function createPdfPlugin(): Plugin {
  return {
    name: 'sumleaf:pdf',
    configureServer: mountEndpoint,
    configurePreviewServer: mountEndpoint,
  };
}

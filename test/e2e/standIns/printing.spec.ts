import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import {
  countPixels,
  expect,
  extractPdfText,
  finishShare,
  renderPdfPage,
  test,
} from '../support';

async function printAndShare(page: Page, html: string) {
  const sharing = page.evaluate(async source => {
    const { pdfPrinter, sharer } = window.devControls.device;
    const path = 'data/test.pdf';
    await pdfPrinter.printToFile({
      html: source,
      paperSize: 'A4',
      destination: path,
    });
    await sharer.shareFiles({ files: [{ path, mimeType: 'application/pdf' }] });
  }, html);
  const [{ files }] = await Promise.all([finishShare(page), sharing]);
  return files[0]!.buffer;
}

test('prints text and runs no script', async ({ page }) => {
  const pdf = await printAndShare(
    page,
    '<p>Total €380</p><script>document.write("script ran")</script>',
  );

  expect(await extractPdfText(pdf)).toBe('Total €380');
});

test('prints background colors', async ({ page }) => {
  const pdf = await printAndShare(
    page,
    '<div style="width: 100pt; height: 100pt; background: #1D4ED8"></div>',
  );

  expect(countPixels(await renderPdfPage(pdf), '#1D4ED8')).toBeGreaterThan(
    20_000,
  );
});

test('the printed page makes no network request', async ({ page }) => {
  let requestCount = 0;
  const server = createServer((_request, response) => {
    requestCount += 1;
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  await printAndShare(
    page,
    `<img src="${url}/image.png"><iframe src="${url}"></iframe>`,
  ).finally(() => server.close());

  expect(requestCount).toBe(0);
});

test('refuses a print request from another origin', async ({ request }) => {
  const response = await request.post('/print-pdf', {
    headers: { Origin: 'http://other.test' },
    data: { html: 'text', paperSize: 'A4', marginPoints: 0 },
  });

  expect(response.status()).toBe(403);
});

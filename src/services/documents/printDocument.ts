import noop from 'lodash/noop';
import { toSafeFileName } from '../../domain/fileName';
import { createId } from '../../domain/ids';
import type { DeviceServices } from '../device/deviceServices';
import type { FilePath, FileStore } from '../device/files';
import type { PaperSize } from '../device/pdfPrinter';
import type { ShareOutcome, ShareRequest } from '../device/sharer';

export interface RenderedDocument extends Omit<ShareRequest, 'files'> {
  /** Any text. The file name is derived from it. */
  name: string;
  html: string;
}

type PrintServices = Pick<DeviceServices, 'files' | 'pdfPrinter' | 'locale'>;

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const OUTPUT_DIRECTORY = 'cache/documents';

// A receiving app may read its file long after the share sheet has closed.
const RETAINED_PDF_COUNT = 20;

function getPaperSize(countryCode: string): PaperSize {
  return LETTER_REGIONS.includes(countryCode) ? 'Letter' : 'A4';
}

async function removeOldPdfs(files: FileStore) {
  // Directory names are IDs, which sort by creation time.
  const names = (await files.list(OUTPUT_DIRECTORY)).sort();
  for (const name of names.slice(0, -RETAINED_PDF_COUNT)) {
    await files.remove(`${OUTPUT_DIRECTORY}/${name}`);
  }
}

/** Each PDF gets its own directory, because two businesses can use the same number. */
export async function printDocument(
  { files, pdfPrinter, locale }: PrintServices,
  { name, html }: RenderedDocument,
): Promise<FilePath> {
  const fileName = toSafeFileName(name, 'pdf');
  const destination: FilePath = `${OUTPUT_DIRECTORY}/${createId()}/${fileName}`;
  const paperSize = getPaperSize(locale.countryCode);
  await pdfPrinter.printToFile({ html, paperSize, destination });
  // The PDF exists either way, and the next launch removes whatever this leaves.
  await removeOldPdfs(files).catch(noop);
  return destination;
}

export async function shareDocument(
  services: PrintServices & Pick<DeviceServices, 'sharer'>,
  rendered: RenderedDocument,
): Promise<ShareOutcome> {
  const path = await printDocument(services, rendered);
  return services.sharer.shareFiles({
    files: [{ path, mimeType: 'application/pdf' }],
    subject: rendered.subject,
    message: rendered.message,
    recipientEmail: rendered.recipientEmail,
  });
}

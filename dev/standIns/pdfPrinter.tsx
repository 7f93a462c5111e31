import { UserError } from '../../src/domain/errors';
import {
  PAGE_MARGIN_POINTS,
  type PdfPrinter,
} from '../../src/services/device/pdfPrinter';
import { PDF_ENDPOINT, type PdfJob } from '../server/pdfEndpoint.mts';
import { writeBlob } from './files/fileStore';
import { showDialog } from './support/overlay';
import { SystemDialog } from './support/SystemDialog';

// The app shows a generic failure; a developer needs the server's reason.
function showPrintFailure(message: string) {
  return showDialog(close => (
    <SystemDialog
      title="The development server could not print"
      onCancel={close}
    >
      <p>{message}</p>
      <button onClick={() => close()}>Close</button>
    </SystemDialog>
  ));
}

export const pdfPrinter: PdfPrinter = {
  async printToFile({ html, paperSize, destination }) {
    const job: PdfJob = { html, paperSize, marginPoints: PAGE_MARGIN_POINTS };
    const response = await fetch(PDF_ENDPOINT, {
      method: 'POST',
      body: JSON.stringify(job),
    });
    if (!response.ok) {
      const message = await response.text();
      void showPrintFailure(message);
      throw new UserError('device.errors.pdfFailed');
    }
    await writeBlob(destination, await response.blob());
  },
};

import type {
  OutgoingFile,
  ShareOutcome,
  Sharer,
} from '../../../src/services/device/sharer';
import { readFile } from '../files/opfs';
import { showDialog } from '../support/overlay';
import { FileViewerDialog } from './FileViewerDialog';
import { SaveDialog, type SaveOutcome } from './SaveDialog';
import { ShareDialog } from './ShareDialog';

// A copy, because the app may delete the original while a download is running.
async function copyOutgoingFile({ path, mimeType }: OutgoingFile) {
  const file = await readFile(path);
  const content = await new Response(file.stream()).blob();
  return new File([content], file.name, { type: mimeType });
}

export const sharer: Sharer = {
  async shareFiles(request) {
    const files = await Promise.all(request.files.map(copyOutgoingFile));
    return showDialog<ShareOutcome>(close => (
      <ShareDialog request={request} files={files} onClose={close} />
    ));
  },
  async saveFile(outgoingFile) {
    const file = await copyOutgoingFile(outgoingFile);
    return showDialog<SaveOutcome>(close => (
      <SaveDialog file={file} onClose={close} />
    ));
  },
  async openFile(outgoingFile) {
    const file = await copyOutgoingFile(outgoingFile);
    const url = URL.createObjectURL(file);
    // The system viewer resolves once it is presented, not when it closes.
    void showDialog(close => (
      <FileViewerDialog
        path={outgoingFile.path}
        file={file}
        url={url}
        onClose={close}
      />
    )).then(() => URL.revokeObjectURL(url));
  },
};

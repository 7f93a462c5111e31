import type { Sharer } from '../sharer';
import { presentSaveDialog } from './documentDialogs';
import { presentViewer } from './documentViewer';
import { presentShareSheet } from './shareSheet';
import { presentSystemDialog } from './systemDialog';

// Metro's inline requires load each library on the first call that needs it.
export const sharer: Sharer = {
  async shareFiles(request) {
    const outcome = await presentSystemDialog(() => presentShareSheet(request));
    return outcome ?? 'dismissed';
  },

  async saveFile(file) {
    const isSaved = await presentSystemDialog(() => presentSaveDialog(file));
    return isSaved ? 'saved' : 'cancelled';
  },

  async openFile(file) {
    await presentSystemDialog(() => presentViewer(file));
  },
};

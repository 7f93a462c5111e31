import type { Pickers } from '../pickers';
import { presentDocumentPicker } from './documentDialogs';
import { presentPhotoPicker } from './photoPicker';
import { presentSystemDialog } from './systemDialog';

// Metro's inline requires load each library on the first call that needs it.
export const pickers: Pickers = {
  pickDocument: options =>
    presentSystemDialog(() => presentDocumentPicker(options)),
  pickPhoto: options => presentSystemDialog(() => presentPhotoPicker(options)),
};

import { SystemDialog } from '../support/SystemDialog';
import { downloadFile } from './downloadFile';
import { FileSummary } from './FileSummary';

export type SaveOutcome = 'saved' | 'cancelled';

interface SaveDialogProps {
  file: File;
  onClose: (outcome: SaveOutcome) => void;
}

export function SaveDialog({ file, onClose }: SaveDialogProps) {
  function handleSave() {
    downloadFile(file);
    onClose('saved');
  }

  return (
    <SystemDialog
      title="System save dialog"
      onCancel={() => onClose('cancelled')}
    >
      <FileSummary file={file} />
      <div className="actions">
        <button onClick={() => onClose('cancelled')}>Cancel</button>
        <button className="primary" onClick={handleSave}>
          Save
        </button>
      </div>
    </SystemDialog>
  );
}

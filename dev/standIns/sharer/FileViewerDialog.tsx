import type { FilePath } from '../../../src/services/device/files';
import { SystemDialog } from '../support/SystemDialog';
import { PdfView } from '../views/PdfView';
import { DownloadList } from './DownloadList';

interface FileViewerDialogProps {
  path: FilePath;
  file: File;
  /** The object URL of `file`. */
  url: string;
  onClose: () => void;
}

export function FileViewerDialog({
  path,
  file,
  url,
  onClose,
}: FileViewerDialogProps) {
  return (
    <SystemDialog title="System file viewer" onCancel={onClose}>
      {file.type.startsWith('image/') && (
        <img className="file-preview" src={url} alt={file.name} />
      )}
      {file.type === 'application/pdf' && (
        <div className="file-preview">
          <PdfView path={path} accessibilityLabel={file.name} />
        </div>
      )}
      <DownloadList files={[file]} />
      <button onClick={() => onClose()}>Close</button>
    </SystemDialog>
  );
}

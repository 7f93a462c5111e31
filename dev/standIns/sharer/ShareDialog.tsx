import type {
  ShareOutcome,
  ShareRequest,
} from '../../../src/services/device/sharer';
import { SystemDialog } from '../support/SystemDialog';
import { DownloadList } from './DownloadList';

interface ShareDialogProps {
  request: ShareRequest;
  files: File[];
  onClose: (outcome: ShareOutcome) => void;
}

const FIELDS = [
  { name: 'recipientEmail', label: 'To' },
  { name: 'subject', label: 'Subject' },
  { name: 'message', label: 'Message' },
] as const;

export function ShareDialog({ request, files, onClose }: ShareDialogProps) {
  return (
    <SystemDialog
      title="System share sheet"
      onCancel={() => onClose('dismissed')}
    >
      {FIELDS.filter(({ name }) => request[name]).map(({ name, label }) => (
        <dl key={name}>
          <dt className="muted">{label}</dt>
          <dd data-testid={name}>{request[name]}</dd>
        </dl>
      ))}
      <DownloadList files={files} />
      <div className="actions">
        <button onClick={() => onClose('noTarget')}>No target</button>
        <button onClick={() => onClose('dismissed')}>Dismiss</button>
        <button className="primary" onClick={() => onClose('completed')}>
          Complete
        </button>
      </div>
    </SystemDialog>
  );
}

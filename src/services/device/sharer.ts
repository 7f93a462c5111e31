import type { FilePath } from './files';

/** A file to hand to another app, which sees the last path segment as its name. */
export interface OutgoingFile {
  path: FilePath;
  mimeType: string;
}

export interface ShareRequest {
  files: OutgoingFile[];
  subject?: string;
  message?: string;
  recipientEmail?: string;
}

/** Android also reports `dismissed` for many shares that succeeded. */
export type ShareOutcome = 'completed' | 'dismissed' | 'noTarget';

export interface Sharer {
  shareFiles(request: ShareRequest): Promise<ShareOutcome>;
  /** Opens the system's save dialog, which confirms that the file was written. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /** Opens the system viewer, or the share sheet when no viewer exists. */
  openFile(file: OutgoingFile): Promise<void>;
}

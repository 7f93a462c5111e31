import type { FilePath } from './files';

/** The owner's selection, already copied under `cache/`. */
export interface PickedFile {
  path: FilePath;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DocumentOptions {
  /** A larger file rejects with `common.errors.fileTooLarge`. */
  maxSizeBytes?: number;
}

export interface PhotoOptions extends DocumentOptions {
  source: 'camera' | 'library';
  /** The image is scaled down until neither side exceeds this many pixels. */
  maxDimension: number;
}

/** Each method resolves to null on cancel and rejects with a `UserError`. */
export interface Pickers {
  pickDocument(options: DocumentOptions): Promise<PickedFile | null>;
  pickPhoto(options: PhotoOptions): Promise<PickedFile | null>;
}

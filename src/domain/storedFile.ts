import { z } from 'zod';
import { getFileExtension } from './fileName';
import { createId } from './ids';
import { idSchema } from './validation';

/**
 * A path relative to the app sandbox, because the absolute iOS container path
 * changes between updates. `data/` is durable; the OS may clear `cache/`.
 */
export type FilePath = `data/${string}` | `cache/${string}`;

/** An attachment or a logo. Its content never changes once it is stored. */
export interface StoredFile {
  id: string;
  /** Null for a logo. */
  transactionId: string | null;
  path: FilePath;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** A stored file (with `id`) or one that was just picked (without). */
export const fileInputSchema = z.object({
  id: idSchema.optional(),
  path: z.templateLiteral([z.enum(['data', 'cache']), '/', z.string()]),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().min(0),
});

export type FileInput = z.input<typeof fileInputSchema>;

const MAX_ATTACHMENT_COUNT = 100;

export const attachmentsSchema = z
  .array(fileInputSchema)
  .max(MAX_ATTACHMENT_COUNT, 'common.errors.tooMany')
  .default([]);

export const STORED_FILES_DIRECTORY = 'data/files';

/** Only the extension comes from `fileName`; viewers need it to choose a decoder. */
export function createStoredFilePath(fileName: string): FilePath {
  const extension = getFileExtension(fileName) || 'bin';
  return `${STORED_FILES_DIRECTORY}/${createId()}.${extension}`;
}

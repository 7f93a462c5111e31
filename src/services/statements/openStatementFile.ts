import { fromBase64 } from '@exodus/bytes/base64.js';
import { assertFileSize } from '../../domain/fileSize';
import type { ProgressListener } from '../concurrency/progress';
import type { FileStore } from '../device/files';
import type { PickedFile } from '../device/pickers';
import { MAX_STATEMENT_BYTES } from './reading/limits';
import { openStatement } from './reading/openStatement';
import type { StatementSource } from './reading/types';

/** Small enough to decode without a visible pause. */
const CHUNK_BYTES = 512 * 1024;

export async function openStatementFile(
  files: FileStore,
  { path, sizeBytes }: PickedFile,
  onProgress?: ProgressListener,
): Promise<StatementSource> {
  assertFileSize(sizeBytes, MAX_STATEMENT_BYTES);
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    bytes.set(
      fromBase64(await files.readBase64(path, { offset, length })),
      offset,
    );
  }
  return openStatement(bytes, onProgress);
}

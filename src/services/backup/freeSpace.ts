import { UserError } from '../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../domain/fileSize';
import type { FileStore } from '../device/files';

/** Left free, so that the owner can still save records afterwards. */
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

export async function hasFreeSpace(files: FileStore, requiredBytes: number) {
  return (await files.getFreeBytes()) >= requiredBytes + RESERVED_BYTES;
}

/** Checked before writing, because iOS reports a full disk as a missing file. */
export async function assertFreeSpace(files: FileStore, requiredBytes: number) {
  if (!(await hasFreeSpace(files, requiredBytes))) {
    throw new UserError('common.errors.storageFull');
  }
}

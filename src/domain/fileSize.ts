import { UserError } from './errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 10 * BYTES_PER_MEGABYTE;

export function assertFileSize(sizeBytes: number, maxSizeBytes = Infinity) {
  if (sizeBytes > maxSizeBytes) {
    throw new UserError('common.errors.fileTooLarge', {
      megabytes: maxSizeBytes / BYTES_PER_MEGABYTE,
    });
  }
}

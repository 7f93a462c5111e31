import range from 'lodash/range';
import type { ByteRange } from '../device/files';

// A multiple of 3, so that the base64 of consecutive chunks joins without padding.
const CHUNK_BYTES = 3 * 64 * 1024;

/** The ranges that cover a file, each small enough to process between two frames. */
export function listByteRanges(sizeBytes: number): ByteRange[] {
  return range(0, sizeBytes, CHUNK_BYTES).map(offset => ({
    offset,
    length: Math.min(CHUNK_BYTES, sizeBytes - offset),
  }));
}

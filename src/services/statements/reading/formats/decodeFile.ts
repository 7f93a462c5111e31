import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import range from 'lodash/range';
import { type ErrorKey, UserError } from '../../../../domain/errors';
import { visitInSlices } from '../../../concurrency/timeSlicing';

const BLOCK_BYTES = 512;
const MAX_SAMPLE_BYTES = 8192;

const REFUSED_SIGNATURES: [signature: string, key: ErrorKey][] = [
  ['%PDF', 'statementReading.errors.pdf'],
  ['PK\x03\x04', 'statementReading.errors.workbook'],
  ['\xd0\xcf\x11\xe0', 'statementReading.errors.workbook'],
];

function assertTextFile(bytes: Uint8Array) {
  const fileSignature = String.fromCharCode(...bytes.subarray(0, 4));
  for (const [signature, key] of REFUSED_SIGNATURES) {
    if (signature === fileSignature) {
      throw new UserError(key);
    }
  }
}

/**
 * chardet blocks for seconds on a large file, so it gets a sample: the first
 * block, and blocks with bytes above 127, which are where encodings differ.
 */
async function selectSample(bytes: Uint8Array): Promise<Uint8Array> {
  const sample: number[] = [];
  await visitInSlices(range(0, bytes.length, BLOCK_BYTES), offset => {
    const block = bytes.subarray(offset, offset + BLOCK_BYTES);
    const isFull = sample.length >= MAX_SAMPLE_BYTES;
    if (!isFull && (offset === 0 || block.some(byte => byte > 127))) {
      sample.push(...block);
    }
  });
  // chardet prefers Latin-1 to UTF-8 below four multibyte characters, so a short sample repeats.
  while (sample.length > 0 && sample.length < MAX_SAMPLE_BYTES) {
    sample.push(...sample);
  }
  return Uint8Array.from(sample);
}

export async function decodeFile(bytes: Uint8Array): Promise<string> {
  assertTextFile(bytes);
  const sample = await selectSample(bytes);
  try {
    return new TextDecoder(detect(sample) ?? undefined).decode(bytes);
  } catch {
    throw new UserError('statementReading.errors.encoding');
  }
}

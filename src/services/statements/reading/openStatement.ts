import { UserError } from '../../../domain/errors';
import { assertFileSize } from '../../../domain/fileSize';
import {
  type ProgressListener,
  scaleProgress,
} from '../../concurrency/progress';
import { yieldToEventLoop } from '../../concurrency/timeSlicing';
import { parseCamt } from './formats/camt';
import { parseCsv } from './formats/csv';
import { decodeFile } from './formats/decodeFile';
import { parseOfx } from './formats/ofx';
import { parseQif } from './formats/qif';
import { MAX_STATEMENT_BYTES } from './limits';
import type { StatementSource } from './types';

const HEAD_LENGTH = 4096;
// eslint-disable-next-line no-control-regex -- Text files do not hold these characters.
const BINARY_CHARACTER = /[\u0001-\u0008\u000e-\u0019]/g;
const MAX_BINARY_SHARE = 0.01;

const TEXT_REPLACEMENTS = [
  ['\r\n', '\n'],
  ['\r', '\n'],
  // Files joined end to end have a byte-order mark in the middle.
  ['\ufeff', ''],
] as const;

async function normalizeText(decodedText: string): Promise<string> {
  let text = decodedText;
  for (const [search, replacement] of TEXT_REPLACEMENTS) {
    await yieldToEventLoop();
    text = text.replaceAll(search, replacement);
  }
  return text;
}

/** Goes by the content, since banks give files misleading extensions. */
function selectParser(text: string) {
  const head = text.trimStart().slice(0, HEAD_LENGTH);
  if (/^OFXHEADER|<OFX[\s>]/i.test(head)) {
    return parseOfx;
  }
  if (/<(\w+:)?BkToCstmr/i.test(head)) {
    return parseCamt;
  }
  if (/^ *!(type:|account|option:)/im.test(head)) {
    return parseQif;
  }
  if (head.startsWith('<') && /<(html|table|workbook)\b/i.test(head)) {
    throw new UserError('statementReading.errors.webPage');
  }
  const binaryCount = head.match(BINARY_CHARACTER)?.length ?? 0;
  if (
    /^(<\?xml|\{|\[\s*\{|:20:)/.test(head) ||
    binaryCount > head.length * MAX_BINARY_SHARE
  ) {
    throw new UserError('statementReading.errors.unknownFormat');
  }
  return parseCsv;
}

/**
 * Decodes and parses a file once, for any number of `readStatement` calls.
 * Throws `UserError` for a file that is no statement or exceeds a limit.
 */
export async function openStatement(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<StatementSource> {
  assertFileSize(bytes.length, MAX_STATEMENT_BYTES);

  const text = await normalizeText(await decodeFile(bytes));

  const parseText = selectParser(text);
  const source = await parseText(text, scaleProgress(onProgress, 0.1, 0.95));
  if (source.rows.length === 0) {
    throw new UserError('statementReading.errors.empty');
  }
  onProgress?.(1);
  return source;
}

import { fromBase64 } from '@exodus/bytes/base64.js';
import { JSONParser } from '@streamparser/json';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { UserError } from '../../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../../domain/fileSize';
import {
  type ProgressListener,
  createProgressCounter,
} from '../../concurrency/progress';
import type { FilePath, FileStore } from '../../device/files';
import { backupHeaderSchema } from '../backupFormat';
import { listByteRanges } from '../byteRanges';

// The parser holds one value in memory. This fits a whole attachment as one string.
const MAX_VALUE_BYTES = 32 * BYTES_PER_MEGABYTE;

// Holds the longest note. Unbuffered, the parser drops any U+FEFF inside a string.
const STRING_BUFFER_BYTES = BYTES_PER_MEGABYTE;

const SELECTED_PATHS = [
  ...Object.keys(backupHeaderSchema.shape).map(key => `$.${key}`),
  '$.tables.*.*',
  '$.files.*.*',
];

/** A header member, a row of a table, or a chunk of a file. */
export interface BackupValue {
  /** The key in the root object. */
  section: string;
  /** The table's name or the file's id. Empty for a header member. */
  owner: string;
  value: unknown;
}

/** Streams the file, and passes the values of each chunk to `visitValues`. */
export async function readJsonValues(
  files: FileStore,
  path: FilePath,
  visitValues: (values: BackupValue[]) => Promise<'continue' | 'stop'>,
  onProgress?: ProgressListener,
) {
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === null) {
    throw new UserError('device.errors.fileUnreadable');
  }
  const addProgress = createProgressCounter(sizeBytes, onProgress);
  const values: BackupValue[] = [];
  const parser = new JSONParser({
    paths: SELECTED_PATHS,
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  parser.onValue = ({ value, key, stack }) => {
    const section = String(stack[1]?.key ?? key);
    values.push({ section, owner: String(stack[2]?.key ?? ''), value });
  };

  let bytesSinceValue = 0;
  for (const range of listByteRanges(sizeBytes)) {
    const bytes = fromBase64(await files.readBase64(path, range));
    const hasSyntaxError = isError(attempt(() => parser.write(bytes)));
    bytesSinceValue = values.length > 0 ? 0 : bytesSinceValue + range.length;
    // The values before a syntax error still tell a damaged backup from another file.
    if ((await visitValues(values.splice(0))) === 'stop') {
      return;
    }
    if (hasSyntaxError || bytesSinceValue > MAX_VALUE_BYTES) {
      throw new UserError('backup.errors.damagedBackup');
    }
    addProgress(range.length);
  }
  if (!parser.isEnded) {
    throw new UserError('backup.errors.truncated');
  }
}

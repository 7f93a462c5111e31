import {
  appendFile,
  copyFile,
  exists,
  getFSInfo,
  read,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { UserError } from '../../../domain/errors';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/fileSize';
import type { FileStore } from '../files';
import {
  listIfExists,
  moveToDestination,
  prepareDestination,
  removeIfExists,
  toAbsolutePath,
  toFileUri,
} from './sandbox';

async function getFreeBytes() {
  return (await getFSInfo()).freeSpace;
}

/** iOS reports a full disk as ENOENT, so only the free space identifies it. */
async function rethrowWriteError(error: unknown): Promise<never> {
  const isDiskFull = (await getFreeBytes()) < MAX_ATTACHMENT_BYTES;
  throw isDiskFull ? new UserError('common.errors.storageFull') : error;
}

export const fileStore: FileStore = {
  async write(path, content, encoding) {
    await writeFile(await prepareDestination(path), content, encoding).catch(
      rethrowWriteError,
    );
  },

  async append(path, content, encoding) {
    await appendFile(await prepareDestination(path), content, encoding).catch(
      rethrowWriteError,
    );
  },

  async readBase64(path, range) {
    if (!range) {
      return readFile(toAbsolutePath(path), 'base64');
    }
    // On iOS a length of 0 reads to the end of the file.
    if (range.length === 0) {
      return '';
    }
    return read(toAbsolutePath(path), range.length, range.offset, 'base64');
  },

  async getSize(path) {
    const absolutePath = toAbsolutePath(path);
    if (!(await exists(absolutePath))) {
      return null;
    }
    return (await stat(absolutePath)).size;
  },

  list: directory => listIfExists(toAbsolutePath(directory)),

  async copy(source, destination) {
    await copyFile(
      toAbsolutePath(source),
      await prepareDestination(destination),
    ).catch(rethrowWriteError);
  },

  move: (source, destination) =>
    moveToDestination(toAbsolutePath(source), destination),

  remove: path => removeIfExists(toAbsolutePath(path)),

  getFreeBytes,

  getImageUri: async path => toFileUri(path),
};

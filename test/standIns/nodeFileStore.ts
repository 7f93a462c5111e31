import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FilePath, FileStore } from '../../src/services/device/files';

/** Real files under `sandboxDirectory`. */
export function createNodeFileStore(sandboxDirectory: string): FileStore {
  const resolvePath = (filePath: FilePath) =>
    path.join(sandboxDirectory, filePath);

  function prepareDestination(filePath: FilePath) {
    const absolutePath = resolvePath(filePath);
    fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    write: async (filePath, content, encoding) =>
      fs.writeFileSync(prepareDestination(filePath), content, encoding),
    append: async (filePath, content, encoding) =>
      fs.appendFileSync(prepareDestination(filePath), content, encoding),
    async readBase64(filePath, range) {
      if (!range) {
        return fs.readFileSync(resolvePath(filePath), 'base64');
      }
      const bytes = Buffer.alloc(range.length);
      const descriptor = fs.openSync(resolvePath(filePath), 'r');
      const byteCount = fs.readSync(
        descriptor,
        bytes,
        0,
        range.length,
        range.offset,
      );
      fs.closeSync(descriptor);
      if (byteCount !== range.length) {
        throw new RangeError(
          `range.length ${range.length} exceeds ${filePath}`,
        );
      }
      return bytes.toString('base64');
    },
    getSize: async filePath =>
      fs.statSync(resolvePath(filePath), { throwIfNoEntry: false })?.size ??
      null,
    list: async directory =>
      fs.existsSync(resolvePath(directory))
        ? fs.readdirSync(resolvePath(directory))
        : [],
    copy: async (source, destination) =>
      fs.copyFileSync(
        resolvePath(source),
        prepareDestination(destination),
        fs.constants.COPYFILE_EXCL,
      ),
    async move(source, destination) {
      // Unlike a rename, a link fails on an existing destination, as iOS does.
      fs.linkSync(resolvePath(source), prepareDestination(destination));
      fs.rmSync(resolvePath(source));
    },
    remove: async filePath =>
      fs.rmSync(resolvePath(filePath), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(sandboxDirectory);
      return bavail * bsize;
    },
    getImageUri: async filePath => pathToFileURL(resolvePath(filePath)).href,
  };
}

import { fileURLToPath } from 'node:url';
import { FREE_BYTES } from '../../../../test/nativeModules/fileSystemModule';
import {
  PLATFORMS,
  startNativeRuntime,
} from '../../../../test/nativeModules/nativeRuntime';

describe.each(PLATFORMS)('fileStore on %s', platform => {
  let runtime;
  let files;

  beforeEach(() => {
    runtime = startNativeRuntime(platform);
    files = require('./fileStore').fileStore;
  });

  test('write and append create parent directories and encode UTF-8', async () => {
    await files.write('data/a/b.txt', 'café ', 'utf8');
    await files.append('data/a/b.txt', '🍃', 'utf8');

    expect(await files.readBase64('data/a/b.txt')).toBe(
      Buffer.from('café 🍃').toString('base64'),
    );
  });

  test.each([
    [{ offset: 2, length: 3 }, 'cde'],
    [{ offset: 2, length: 0 }, ''],
  ])('readBase64 of range %j returns %j', async (range, expected) => {
    await files.write('cache/letters', btoa('abcdefg'), 'base64');

    expect(atob(await files.readBase64('cache/letters', range))).toBe(expected);
  });

  test('a missing path has no size, no children and nothing to remove', async () => {
    expect(await files.getSize('data/missing')).toBeNull();
    expect(await files.list('data/missing')).toEqual([]);
    await expect(files.remove('data/missing')).resolves.toBeUndefined();
  });

  test('copy keeps the source', async () => {
    await files.write('cache/source', 'abc', 'utf8');
    await files.copy('cache/source', 'data/new/copy');

    expect(await files.getSize('cache/source')).toBe(3);
    expect(await files.getSize('data/new/copy')).toBe(3);
  });

  test('move deletes the source', async () => {
    await files.write('cache/source', 'abc', 'utf8');
    await files.move('cache/source', 'data/new/moved');

    expect(await files.getSize('cache/source')).toBeNull();
    expect(await files.list('data/new')).toEqual(['moved']);
  });

  test('remove deletes a directory tree', async () => {
    await files.write('data/tree/branch/leaf', 'abc', 'utf8');
    await files.remove('data/tree');

    expect(await files.list('data/')).toEqual([]);
  });

  test('data/ is marked as excluded from backups', async () => {
    await files.write('data/receipt.jpg', 'abc', 'utf8');
    const uri = await files.getImageUri('data/receipt.jpg');

    expect(runtime.isExcludedFromBackup(fileURLToPath(uri))).toBe(true);
  });

  test('getImageUri percent-encodes the file name', async () => {
    expect(await files.getImageUri('data/50% #1.png')).toMatch(
      /^file:\/\/\/.+\/data\/50%25%20%231\.png$/,
    );
  });

  test('getFreeBytes returns the free space of the volume', async () => {
    expect(await files.getFreeBytes()).toBe(FREE_BYTES);
  });
});

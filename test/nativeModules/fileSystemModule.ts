import fs from 'node:fs';
import path from 'node:path';

export const FREE_BYTES = 5_000_000_000;

/**
 * The native half of react-native-fs over a real directory. The platform
 * differences follow ReactNativeFs.mm and ReactNativeFsModule.kt.
 */
export function createFileSystemModule(
  platform: string,
  rootDirectory: string,
) {
  const backupExcludedDirectories = new Set<string>();

  function assertDestinationAllowed(destination: string) {
    if (platform === 'ios' && fs.existsSync(destination)) {
      throw new Error('An item with the same name already exists');
    }
  }

  return {
    backupExcludedDirectories,
    getConstants: () => ({
      DocumentDirectoryPath: path.join(rootDirectory, 'Documents'),
      CachesDirectoryPath: path.join(rootDirectory, 'Caches'),
    }),
    addListener() {},
    removeListeners() {},
    exists: async file => fs.existsSync(file),
    stat: async file => ({ size: fs.statSync(file).size }),
    getFSInfo: async () => ({ freeSpace: FREE_BYTES }),
    readDir: async directory =>
      fs.readdirSync(directory).map(name => ({ name })),
    readFile: async file => fs.readFileSync(file, 'base64'),
    writeFile: async (file, base64) => fs.writeFileSync(file, base64, 'base64'),
    appendFile: async (file, base64) =>
      fs.appendFileSync(file, base64, 'base64'),
    unlink: async file => fs.rmSync(file, { recursive: true }),
    async read(file, length, position) {
      const readsToEnd = platform === 'ios' && length === 0;
      const end = readsToEnd ? undefined : position + length;
      return fs.readFileSync(file).subarray(position, end).toString('base64');
    },
    async mkdir(directory, options) {
      fs.mkdirSync(directory, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) {
        backupExcludedDirectories.add(directory);
      }
    },
    async copyFile(source, destination) {
      assertDestinationAllowed(destination);
      fs.copyFileSync(source, destination);
    },
    async moveFile(source, destination) {
      assertDestinationAllowed(destination);
      fs.renameSync(source, destination);
    },
  };
}

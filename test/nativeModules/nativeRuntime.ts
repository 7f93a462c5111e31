import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFileSystemModule } from './fileSystemModule';

export const PLATFORMS = ['ios', 'android'];

const suiteDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'sumleaf-native-'),
);

afterAll(() => fs.rmSync(suiteDirectory, { recursive: true }));

/**
 * Resets the module registry to a new app process on `platform` with an empty
 * sandbox. A library required afterwards calls `nativeModules`.
 */
export function startNativeRuntime(platform: string, nativeModules = {}) {
  jest.resetModules();
  const rootDirectory = fs.mkdtempSync(path.join(suiteDirectory, 'app-'));
  const fileSystem = createFileSystemModule(platform, rootDirectory);
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, { ReactNativeFs: fileSystem }, nativeModules);

  const { CachesDirectoryPath: cachesDirectory } = fileSystem.getConstants();
  return {
    cachesDirectory,

    isExcludedFromBackup: (absolutePath: string) =>
      [...fileSystem.backupExcludedDirectories].some(directory =>
        absolutePath.startsWith(`${directory}/`),
      ),

    /** Writes a file as a native library would, and returns its absolute path. */
    writeTemporaryFile(relativePath: string, content: string) {
      const absolutePath = path.join(cachesDirectory, relativePath);
      fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
      fs.writeFileSync(absolutePath, content);
      return absolutePath;
    },
  };
}

/** The error that React Native builds from a native promise rejection. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FilePath } from '../files';

/** Holds `data/` and the databases, so one attribute excludes both from iCloud. */
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/storage`;

export const DATABASE_DIRECTORY = `${STORAGE_DIRECTORY}/databases`;

export function toAbsolutePath(path: FilePath): string {
  const root = path.startsWith('data/')
    ? STORAGE_DIRECTORY
    : CachesDirectoryPath;
  return `${root}/${path}`;
}

export function toFileUri(path: FilePath): string {
  const segments = toAbsolutePath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

/** The absolute path that a percent-encoded `file://` URI names. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export async function createDirectory(absolutePath: string): Promise<void> {
  // Android ignores the option; its manifest excludes the app from backups.
  await mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(absolutePath);
}

/** Creates the parent directories of `path` and returns its absolute path. */
export async function prepareDestination(path: FilePath): Promise<string> {
  const absolutePath = toAbsolutePath(path);
  await createDirectory(getParentDirectory(absolutePath));
  return absolutePath;
}

export async function moveToDestination(
  absoluteSourcePath: string,
  destination: FilePath,
): Promise<void> {
  await moveFile(absoluteSourcePath, await prepareDestination(destination));
}

export async function listIfExists(absolutePath: string): Promise<string[]> {
  return (await exists(absolutePath)) ? readdir(absolutePath) : [];
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

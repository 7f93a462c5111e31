import type { FilePath } from '../../domain/storedFile';

export type { FilePath };

export type FileEncoding = 'utf8' | 'base64';

export interface ByteRange {
  offset: number;
  length: number;
}

/** Every method that creates a file also creates its parent directories. */
export interface FileStore {
  /** Creates or truncates the file. Not atomic. */
  write(path: FilePath, content: string, encoding: FileEncoding): Promise<void>;
  /** `content` must be whole: no split surrogate pair or base64 quantum. */
  append(
    path: FilePath,
    content: string,
    encoding: FileEncoding,
  ): Promise<void>;
  /** Reads the whole file, or `range`, which must lie inside it. */
  readBase64(path: FilePath, range?: ByteRange): Promise<string>;
  /** Size in bytes, or null when the file is missing. */
  getSize(path: FilePath): Promise<number | null>;
  /** Names of the direct children; empty when the directory is missing. */
  list(directory: FilePath): Promise<string[]>;
  /** `destination` must not exist. */
  copy(source: FilePath, destination: FilePath): Promise<void>;
  /** Moves one file. `destination` must not exist. */
  move(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is ignored. */
  remove(path: FilePath): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI that `Image` can load. */
  getImageUri(path: FilePath): Promise<string>;
}

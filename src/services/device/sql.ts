import type { FilePath } from './files';

export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  /** Defined only after INSERT, UPDATE or DELETE. */
  changedRowCount: number;
}

/** One SQLite connection. It sets no pragma, and callers serialize access. */
export interface SqlConnection {
  /** Runs exactly one statement. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

/** The app's private directory of SQLite databases, addressed by file name. */
export interface DatabaseStore {
  /** Creates the file when it is missing. */
  open(name: string): Promise<SqlConnection>;
  /** Database file names, without their `-wal`, `-shm` and `-journal` files. */
  list(): Promise<string[]>;
  /** The value to bind in `ATTACH ?` and `VACUUM INTO ?`. */
  getPath(name: string): string;
  /** Renames a closed database together with its journal files. */
  rename(name: string, newName: string): Promise<void>;
  /** Deletes a closed database and its journal files. A missing one is ignored. */
  remove(name: string): Promise<void>;
  /**
   * Copies a closed database byte for byte, with its `-wal` file if present,
   * into `directory`. Works on a corrupt database. Returns the copies.
   */
  copyToDirectory(name: string, directory: FilePath): Promise<FilePath[]>;
}

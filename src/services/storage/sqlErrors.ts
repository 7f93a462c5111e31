// Each driver wraps SQLite's errors differently, but keeps their text.

const CORRUPTION_MESSAGE =
  /malformed (database|inverted)|image is malformed|not a database|checksum mismatch|SQLITE_CORRUPT|SQLITE_NOTADB/i;
const CONSTRAINT_MESSAGE =
  /constraint failed|cannot store \w+ value|datatype mismatch|integer overflow/i;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/** True when SQLite rejected a value, rather than failed to store it. */
export function isConstraintError(error: unknown): boolean {
  return CONSTRAINT_MESSAGE.test(String(error));
}

export function isForeignKeyError(error: unknown): boolean {
  return /FOREIGN KEY constraint failed/i.test(String(error));
}

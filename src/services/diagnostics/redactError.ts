import isError from 'lodash/isError';

export type ErrorSource =
  'query' | 'command' | 'render' | 'recurrences' | 'notifications';

const CLASS_NAME = /^[A-Za-z]*Error$/;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

// Only these fixed phrases are copied from a message, which can quote user text.
const KNOWN_CAUSES = [
  'CHECK constraint failed',
  'FOREIGN KEY constraint failed',
  'NOT NULL constraint failed',
  'UNIQUE constraint failed',
  'database disk image is malformed',
  'database is locked',
  'disk I/O error',
  'disk is full',
  'is not a function',
  'EACCES',
  'ENOENT',
  'ENOSPC',
];

/** The message is removed first, because one of its lines could look like a frame. */
function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
}

/** A copy of `thrown` that holds its class, its code locations and no user text. */
export function redactError(thrown: unknown, source: ErrorSource): Error {
  if (!isError(thrown)) {
    return new Error(`${source}: ${typeof thrown} thrown`);
  }
  const causes = KNOWN_CAUSES.filter(cause => thrown.message.includes(cause));
  const redacted = new Error([source, ...causes].join(': '));
  redacted.name = CLASS_NAME.test(thrown.name) ? thrown.name : 'Error';
  redacted.stack = [String(redacted), ...listStackFrames(thrown)].join('\n');
  return redacted;
}

import sortBy from 'lodash/sortBy';
import { getFlagSign, normalizeFlag } from '../cells/flagCell';
import { isMajority } from '../counting';
import * as words from '../vocabulary/headerWords';
import { type ColumnProfile, rejectByHeader } from './columnProfile';

function listFlags(column: ColumnProfile): string[] {
  return column.cells.map(normalizeFlag).filter(Boolean);
}

function hasBothDirections(column: ColumnProfile): boolean {
  const signs = listFlags(column).map(getFlagSign);
  return signs.includes(1) && signs.includes(-1);
}

/** Two letters such as I and O, whose meaning the owner is then asked. */
function isLetterPair(flags: string[]): boolean {
  return (
    new Set(flags).size === 2 &&
    flags.every(flag => flag.length === 1) &&
    !flags.includes('y')
  );
}

function isDirectionColumn(column: ColumnProfile): boolean {
  const flags = listFlags(column);
  if (words.DIRECTION_HEADER.test(column.header)) {
    return flags.length > 0;
  }
  if (column.header === '' && isLetterPair(flags)) {
    return true;
  }
  if (!isMajority(flags, flag => getFlagSign(flag) !== null)) {
    return false;
  }
  // One repeated letter could be anything, such as C for cleared.
  return (
    hasBothDirections(column) ||
    (column.header === '' && flags.every(flag => flag.length > 1))
  );
}

/** Finds a column of debit and credit flags. */
export function findDirectionColumn(
  columns: ColumnProfile[],
): ColumnProfile | undefined {
  const candidates = rejectByHeader(
    columns.filter(column => column.kind === 'text' || column.kind === 'empty'),
    words.PAYMENT_METHOD_HEADER,

    ...words.TYPE_HEADERS,
    /descri/,
  );
  return sortBy(
    candidates.filter(isDirectionColumn),
    column => !words.DIRECTION_HEADER.test(column.header),
    column => !hasBothDirections(column),
  )[0];
}

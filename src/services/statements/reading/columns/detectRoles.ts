import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { findCurrencyCode, parseCurrencyCell } from '../cells/currencyCell';
import { parseDateCell } from '../cells/dateCell';
import { toKeywords } from '../cells/textCell';
import { hasDayAndMonth, isYearlessDate } from '../cells/yearlessDateCell';
import { isMajority } from '../counting';
import { COLUMN_ROLES, type ColumnRole } from '../types';
import { COMPLETED_STATUS, PENDING_STATUS } from '../vocabulary/cellWords';
import * as words from '../vocabulary/headerWords';
import {
  type ColumnProfile,
  filterByHeader,
  isMostlyFilled,
  rejectByHeader,
} from './columnProfile';
import { findDirectionColumn } from './directionColumn';
import { detectMoneyColumns, findAssociatedColumn } from './moneyColumns';

const MAX_UNNAMED_TEXT_COLUMNS = 3;
const WORD = /[a-z]{3}|[^ -~]/i;
const DIGIT_OR_PUNCTUATION = /[ -@]/g;

function hasFullDates({ kind, header, filledCells }: ColumnProfile): boolean {
  return (
    kind === 'date' ||
    (words.DATE_HEADER.test(header) &&
      isMajority(filledCells, cell => parseDateCell(cell) !== null))
  );
}

function hasYearlessDates({ header, filledCells }: ColumnProfile): boolean {
  return isMajority(
    filledCells,
    cell =>
      hasDayAndMonth(cell) ||
      (words.DATE_HEADER.test(header) && isYearlessDate(cell)),
  );
}

function findDateColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const dateColumns = columns.filter(
    columns.some(hasFullDates) ? hasFullDates : hasYearlessDates,
  );
  return sortBy(
    [
      ...filterByHeader(dateColumns, ...words.PRIMARY_DATE_HEADERS),
      ...dateColumns,
    ],
    column => !isMostlyFilled(column),
    column => words.OTHER_NUMBER_HEADER.test(column.header),
    column => words.SECONDARY_DATE_HEADER.test(column.header),
  )[0];
}

function isCurrencyColumn({ header, filledCells }: ColumnProfile): boolean {
  const parseCell = words.CURRENCY_HEADER.test(header)
    ? parseCurrencyCell
    : findCurrencyCode;
  return (
    !words.FOREIGN_HEADER.test(header) &&
    isMajority(filledCells, cell => parseCell(cell) !== null)
  );
}

function hasStatusCells({ filledCells }: ColumnProfile): boolean {
  const statuses = uniq(filledCells).map(toKeywords);
  return (
    statuses.some(status => COMPLETED_STATUS.test(status)) &&
    isMajority(
      statuses,
      status => COMPLETED_STATUS.test(status) || PENDING_STATUS.test(status),
    )
  );
}

function hasAccountNumbers({ filledCells }: ColumnProfile): boolean {
  return isMajority(filledCells, cell =>
    /^[A-Z]{2}\d\d[A-Z\d]{10,}$/.test(cell),
  );
}

/** Names and descriptions have more distinct letters than codes and references. */
function countDistinctLetters({ filledCells }: ColumnProfile): number {
  return sumBy(
    uniq(filledCells.map(cell => cell.replace(DIGIT_OR_PUNCTUATION, ''))),
    'length',
  );
}

/** The columns that describe a row, the most telling first. */
function listDescriptionColumns(columns: ColumnProfile[]): ColumnProfile[] {
  const namedColumns = filterByHeader(columns, ...words.DESCRIPTION_HEADERS);
  if (namedColumns.length > 0) {
    return namedColumns;
  }
  return sortBy(
    columns.filter(
      column =>
        column.kind === 'text' &&
        column.filledCells.some(cell => WORD.test(cell)),
    ),
    column => !isMostlyFilled(column),
    column => -countDistinctLetters(column),
  ).slice(0, MAX_UNNAMED_TEXT_COLUMNS);
}

/** Returns one role for each column. A role assigned earlier takes precedence. */
export async function detectRoles(
  columns: ColumnProfile[],
): Promise<ColumnRole[]> {
  const roles = columns.map((): ColumnRole => 'ignored');
  const listUnassigned = () =>
    columns.filter(
      ({ index, kind }) => roles[index] === 'ignored' && kind !== 'date',
    );
  const findNamed = (patterns: RegExp[]) =>
    filterByHeader(listUnassigned(), ...patterns)[0];

  function assignRole(role: ColumnRole, column: ColumnProfile | undefined) {
    if (column) {
      roles[column.index] = role;
    }
  }

  assignRole('date', findDateColumn(columns));
  const money = await detectMoneyColumns(listUnassigned());
  COLUMN_ROLES.forEach(role => assignRole(role, money[role]));
  assignRole('direction', findDirectionColumn(listUnassigned()));
  assignRole(
    'currency',
    findAssociatedColumn(listUnassigned().filter(isCurrencyColumn), money),
  );
  assignRole(
    'status',
    findNamed(words.STATUS_HEADERS) ?? listUnassigned().find(hasStatusCells),
  );
  assignRole('bankId', findNamed(words.BANK_ID_HEADERS));
  assignRole('account', findNamed(words.ACCOUNT_HEADERS));
  const typeCandidates = rejectByHeader(
    listUnassigned(),
    words.PAYMENT_METHOD_HEADER,
  );
  assignRole('type', filterByHeader(typeCandidates, ...words.TYPE_HEADERS)[0]);
  assignRole('category', findNamed(words.CATEGORY_HEADERS));
  assignRole('payer', findNamed([words.PAYER_HEADER]));

  const nameColumns = rejectByHeader(
    listUnassigned().filter(column => !hasAccountNumbers(column)),
    words.PARTY_DETAIL_HEADER,
  );
  // Some files name merchants in one column and other payees in another.
  const payeeColumns = words.PAYEE_HEADERS.map(pattern =>
    filterByHeader(nameColumns, pattern),
  ).find(matches => matches.length > 0);
  payeeColumns?.forEach(column => assignRole('payee', column));
  for (const column of listDescriptionColumns(listUnassigned())) {
    assignRole(roles.includes('payee') ? 'notes' : 'payee', column);
  }
  return roles;
}

import fc from 'fast-check';
import { loadFixtureBytes } from '../../../../test/fixtures/statements/readFixture';
import { isIsoDate } from '../../../domain/dates/isoDate';
import { UserError } from '../../../domain/errors';
import { isDecimalText } from '../../../domain/money/decimal';
import { openStatement } from './openStatement';
import { readStatement } from './readStatement';
import { COLUMN_ROLES } from './types';

const RUN_OPTIONS = { seed: 20260316, numRuns: 400 };

const FIXTURE_TEXTS = [
  'bank-two-columns.csv',
  'bank-no-header.csv',
  'bank-flag-windows-1252.csv',
  'processor-payments.csv',
  'sumleaf-transactions.csv',
  'two-accounts.ofx',
  'bank.qif',
  'camt053.xml',
].map(fileName => loadFixtureBytes(fileName).toString('latin1'));

const fragment = fc.oneof(
  fc.string({ maxLength: 8 }),
  fc.constantFrom(...'",;\n\t<>&^-.(\0'),
  fc.constantFrom(
    '',
    '0',
    '-5.00',
    '1.234',
    '7,5',
    '9e99',
    '3 CR',
    '03/04/26',
    '2026-03-16',
    '46097',
  ),
  fc.constantFrom(
    'Date',
    'Amount',
    'Debit',
    'Credit',
    'Balance',
    'Fee',
    'Type',
    'constructor',
    '__proto__',
  ),
  fc.constantFrom(
    '<STMTTRN>',
    '</OFX>',
    '<Ntry>',
    '<TxDtls>',
    '<![CDATA[',
    '!Account\n',
  ),
);

const edit = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(12),
  insertion: fragment,
});

const editedFixture = fc
  .tuple(fc.constantFrom(...FIXTURE_TEXTS), fc.array(edit))
  .map(([text, edits]) => Buffer.from(edits.reduce(applyEdit, text), 'latin1'));

const randomTable = fc
  .array(fc.array(fragment))
  .map(rows => Buffer.from(rows.map(cells => cells.join(';')).join('\n')));

const optionalRoles = fc.option(fc.shuffledSubarray([...COLUMN_ROLES]), {
  nil: undefined,
  freq: 2,
});

function applyEdit(text: string, { offset, deleteCount, insertion }): string {
  const start = offset % text.length;
  return text.slice(0, start) + insertion + text.slice(start + deleteCount);
}

async function readUnlessRefused(bytes: Uint8Array, roles) {
  try {
    const source = await openStatement(bytes);
    return { source, ...(await readStatement(source, { roles })) };
  } catch (error) {
    if (error instanceof UserError) {
      return null;
    }
    throw error;
  }
}

async function assertRefusedOrRead(bytes: Uint8Array, roles) {
  const result = await readUnlessRefused(bytes, roles);
  if (!result) {
    return;
  }
  const { source, rows, skippedRows, missingRoles } = result;
  const invalidRows = rows.filter(
    row =>
      !isIsoDate(row.date) || !isDecimalText(row.amount) || row.amount === '0',
  );
  expect(invalidRows).toEqual([]);

  if (missingRoles.length === 0) {
    const reportedLines = new Set(
      [...rows, ...skippedRows].map(row => row.line),
    );
    expect(source.rows.filter(row => !reportedLines.has(row.line))).toEqual([]);
  }
}

test.each([
  ['random bytes', fc.uint8Array({ maxLength: 2000, size: 'max' })],
  ['a random table', randomTable],
  ['an edited fixture', editedFixture],
])(
  '%s: the file is refused, or every row is read or listed as skipped',
  async (_, bytes) => {
    await fc.assert(
      fc.asyncProperty(bytes, optionalRoles, assertRefusedOrRead),
      RUN_OPTIONS,
    );
  },
);

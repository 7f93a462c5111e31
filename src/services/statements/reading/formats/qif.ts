import type { ProgressListener } from '../../../concurrency/progress';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import type { StatementSource, TableRow } from '../types';
import {
  appendFieldRow,
  createFieldSource,
  type RowFields,
} from './fieldTable';

interface QifRecord {
  line: number;
  /** Maps a line's first letter to the rest of the line. */
  fields: Map<string, string>;
}

// Other sections list categories, classes, prices and memorized payees.
const TRANSACTION_SECTION = /^type:(?!cat|class|memorized|prices|security|tag)/;

function toRowFields({ line, fields }: QifRecord): RowFields {
  // After a slash comes a class. Square brackets name another of the owner's accounts.
  const [category = ''] = (fields.get('L') ?? '').split('/');
  const isTransfer = category.startsWith('[');
  return {
    line,
    date: fields.get('D'),
    amount: fields.get('T') ?? fields.get('U'),
    payee: fields.get('P'),
    notes: fields.get('M'),
    category: isTransfer ? '' : category,
    type: isTransfer ? 'account transfer' : '',
  };
}

export async function parseQif(
  text: string,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  const rows: TableRow[] = [];
  let section = 'type:bank';
  let account = '';
  let record: QifRecord | null = null;
  let layoutKey = '';
  let hasBankRows = false;

  function closeRecord() {
    if (record && section === 'account') {
      account = record.fields.get('N') ?? '';
    } else if (record && TRANSACTION_SECTION.test(section)) {
      const skipReason = section === 'type:invst' ? 'investment' : undefined;
      appendFieldRow(rows, { ...toRowFields(record), account, skipReason });
      hasBankRows ||= section !== 'type:ccard';
      // The order of the fields is all that tells one bank's QIF from another's.
      layoutKey ||= `qif:${section}:${[...record.fields.keys()].join('')}`;
    }
    record = null;
  }

  function readLine(rawLine: string, index: number) {
    const line = rawLine.trim();
    const code = line.charAt(0).toUpperCase();
    const value = line.slice(1).trim();
    // A second date starts the next record even when the caret is missing.
    if (
      code === '^' ||
      code === '!' ||
      (code === 'D' && record?.fields.has('D'))
    ) {
      closeRecord();
    }
    if (/^!(type|account)/i.test(line)) {
      section = value.toLowerCase().replace(/\s/g, '');
    } else if (/[A-Z]/.test(code)) {
      record ??= { line: index + 1, fields: new Map() };
      record.fields.set(code, value);
    }
  }

  await visitInSlices(text.split('\n'), readLine, onProgress);
  closeRecord();
  return createFieldSource({
    format: 'qif',
    layoutKey,
    rows,
    accountKind: hasBankRows ? 'bank' : 'card',
  });
}

import type { ProgressListener } from '../../../concurrency/progress';
import type { StatementSource, TableRow } from '../types';
import { type CamtEntry, listEntryRows } from './camtEntry';
import { appendFieldRow, createFieldSource } from './fieldTable';
import { visitMarkup } from './markup';

const ACCOUNT_ID_PATH = /\/acct\/id\/(iban|othr\/id)$/;

function addEntryText(entry: CamtEntry, path: string[], text: string) {
  const detail = path.includes('txdtls') ? entry.details.at(-1) : undefined;
  const fields = detail ?? entry.fields;
  const key = path
    .slice(path.indexOf(detail ? 'txdtls' : 'ntry') + 1)
    .join('/');
  // Remittance text comes as several elements of 140 characters.
  fields.set(key, fields.has(key) ? `${fields.get(key)} ${text}` : text);
}

export async function parseCamt(
  text: string,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  const rows: TableRow[] = [];
  let account = '';
  let entry: CamtEntry | null = null;

  await visitMarkup(
    text,
    {
      rootName: /^bktocstmr/,
      onOpen(name, line, attributes) {
        if (name === 'ntry') {
          entry = { line, account, fields: new Map(), details: [] };
        } else if (name === 'txdtls') {
          entry?.details.push(new Map());
        } else if (attributes.ccy && !entry?.fields.has('ccy')) {
          // The booked amount is the first amount of an entry.
          entry?.fields.set('ccy', attributes.ccy);
        }
      },
      onText(path, content) {
        if (entry) {
          addEntryText(entry, path, content);
        } else if (ACCOUNT_ID_PATH.test(path.join('/'))) {
          account = content;
        }
      },
      onClose(name) {
        if (name === 'ntry' && entry) {
          listEntryRows(entry).forEach(fields => appendFieldRow(rows, fields));
          entry = null;
        }
      },
    },
    onProgress,
  );
  return createFieldSource({
    format: 'camt',
    layoutKey: 'camt',
    rows,
    accountKind: 'bank',
  });
}

import type { ProgressListener } from '../../../concurrency/progress';
import type { StatementSource, TableRow } from '../types';
import {
  appendFieldRow,
  createFieldSource,
  type RowFields,
} from './fieldTable';
import { visitMarkup } from './markup';

interface OfxTransaction {
  elementName: string;
  line: number;
  fields: Map<string, string>;
}

const BANK_ELEMENT = /^stmttrnp?$/;
const INVESTMENT_ELEMENT =
  /^((buy|sell)(debt|mf|opt|other|stock)|income|reinvest|transfer|invexpense)$/;

function toRowFields(
  { elementName, line, fields }: OfxTransaction,
  statementFields: Map<string, string>,
): RowFields {
  const type = fields.get('trntype');
  return {
    line,
    date:
      fields.get('dtposted') ??
      fields.get('dtuser') ??
      fields.get('dttran') ??
      fields.get('dttrade'),
    amount: fields.get('trnamt') ?? fields.get('total'),
    // Some banks leave amounts unsigned and rely on the type.
    direction: type,
    currency: fields.get('cursym') ?? statementFields.get('curdef'),
    payee: fields.get('name'),
    notes: fields.get('memo'),
    type,
    status: elementName === 'stmttrnp' ? 'pending' : '',
    bankId: fields.get('fitid'),
    account: statementFields.get('acctid'),
    skipReason: BANK_ELEMENT.test(elementName) ? undefined : 'investment',
  };
}

export async function parseOfx(
  text: string,
  onProgress: ProgressListener,
): Promise<StatementSource> {
  const rows: TableRow[] = [];
  const statementFields = new Map<string, string>();
  let transaction: OfxTransaction | null = null;
  let hasBankRows = false;

  await visitMarkup(
    text,
    {
      rootName: /^ofx$/,
      onOpen(elementName, line) {
        if (transaction && BANK_ELEMENT.test(elementName)) {
          // The previous transaction was left open.
          appendFieldRow(rows, toRowFields(transaction, statementFields));
          transaction = null;
        }
        if (
          !transaction &&
          (BANK_ELEMENT.test(elementName) ||
            INVESTMENT_ELEMENT.test(elementName))
        ) {
          transaction = { elementName, line, fields: new Map() };
        }
      },
      onText(path, content) {
        const name = path.at(-1) ?? '';
        // Under ORIGCURRENCY the amount is already in the statement's currency.
        if (name === 'cursym' && path.includes('origcurrency')) {
          return;
        }
        hasBankRows ||= name === 'trnamt' && !path.includes('ccstmtrs');
        (transaction?.fields ?? statementFields).set(name, content);
      },
      onClose(elementName) {
        if (elementName === transaction?.elementName) {
          appendFieldRow(rows, toRowFields(transaction, statementFields));
          transaction = null;
        }
      },
    },
    onProgress,
  );
  return createFieldSource({
    format: 'ofx',
    layoutKey: 'ofx',
    rows,
    accountKind: hasBankRows ? 'bank' : 'card',
  });
}

import {
  Decimal,
  isDecimalText,
  sumDecimals,
} from '../../../../domain/money/decimal';
import type { RowFields } from './fieldTable';

/** Maps a path below an element, such as `bookgdt/dt`, to its text. */
export type CamtFields = Map<string, string>;

/** One `Ntry` element, with the `TxDtls` elements inside it. */
export interface CamtEntry {
  line: number;
  account: string;
  fields: CamtFields;
  details: CamtFields[];
}

function getFirstField(fields: CamtFields | undefined, ...paths: string[]) {
  return paths.map(path => fields?.get(path)).find(Boolean);
}

function getDetailAmount(detail: CamtFields): string {
  return getFirstField(detail, 'amt', 'amtdtls/txamt/amt') ?? '';
}

/** A batch is split only when its parts add up to the amount that was booked. */
function canSplitBatch({ fields, details }: CamtEntry): boolean {
  const total = fields.get('amt') ?? '';
  const amounts = details.map(getDetailAmount);
  return (
    details.length > 1 &&
    [total, ...amounts].every(isDecimalText) &&
    sumDecimals(amounts.map(amount => Decimal(amount))).eq(total)
  );
}

function toRowFields(
  { line, account, fields }: CamtEntry,
  detail: CamtFields | undefined,
): RowFields {
  const direction = fields.get('cdtdbtind');
  const isReversal = fields.get('rvslind') === 'true';
  // A reversal keeps the parties of the payment that it reverses.
  const party = (direction === 'CRDT') === isReversal ? 'cdtr' : 'dbtr';
  return {
    line,
    account,
    direction,
    date: getFirstField(
      fields,
      'bookgdt/dt',
      'bookgdt/dttm',
      'valdt/dt',
      'valdt/dttm',
    )?.replace(/(Z|[+-]\d\d:\d\d)$/, ''),
    amount: fields.get('amt'),
    currency: fields.get('ccy'),
    payee: getFirstField(
      detail,
      `rltdpties/${party}/nm`,
      `rltdpties/${party}/pty/nm`,
    ),
    notes:
      getFirstField(
        detail,
        'rmtinf/ustrd',
        'rmtinf/strd/cdtrrefinf/ref',
        'addtltxinf',
      ) ?? fields.get('addtlntryinf'),
    type: isReversal ? 'reversal' : '',
    status: getFirstField(fields, 'sts', 'sts/cd'),
    bankId: fields.get('acctsvcrref') ?? detail?.get('refs/acctsvcrref'),
  };
}

export function listEntryRows(entry: CamtEntry): RowFields[] {
  if (canSplitBatch(entry)) {
    return entry.details.map(detail => ({
      ...toRowFields(entry, detail),
      amount: getDetailAmount(detail),
    }));
  }
  // No single counterparty stands for a whole batch.
  return [
    toRowFields(
      entry,
      entry.details.length === 1 ? entry.details[0] : undefined,
    ),
  ];
}

import { assertRowCount } from '../limits';
import type { SkipReason, StatementSource, TableRow } from '../types';

/** The columns of formats that name their fields: OFX, QIF and CAMT. */
const FIELD_ROLES = [
  'date',
  'amount',
  'direction',
  'currency',
  'payee',
  'notes',
  'category',
  'type',
  'status',
  'bankId',
  'account',
] as const;

export type RowFields = Partial<
  Record<(typeof FIELD_ROLES)[number], string>
> & {
  line: number;
  skipReason?: SkipReason;
};

export function appendFieldRow(rows: TableRow[], fields: RowFields) {
  const { line, skipReason } = fields;
  rows.push({
    line,
    skipReason,
    cells: FIELD_ROLES.map(role => fields[role] ?? ''),
  });
  assertRowCount(rows.length);
}

export function createFieldSource(
  source: Pick<
    StatementSource,
    'format' | 'layoutKey' | 'rows' | 'accountKind'
  >,
): StatementSource {
  return {
    ...source,
    header: [],
    titleRows: [],
    detectedRoles: [...FIELD_ROLES],
  };
}

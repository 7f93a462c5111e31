import { FIGURE_COLUMNS } from './transactions';

/** A table of sums over `transactions`. Its columns are the key, `transactionCount` and the figures. */
export interface TotalsTable {
  name: string;
  /** The type of each primary key column. */
  keyTypes: Record<string, 'TEXT' | 'INTEGER'>;
  /** The SQL for the key of the total that includes the transaction `row`. */
  formatKey(row: string): string;
  /** The SQL for whether the transaction `row` is in any total. */
  formatCondition(row: string): string;
  figures: string[];
}

const DAILY_TOTALS: TotalsTable = {
  name: 'dailyTotals',
  keyTypes: {
    businessId: 'TEXT',
    date: 'TEXT',
    type: 'TEXT',
    status: 'TEXT',
    isDeductible: 'INTEGER',
  },
  formatKey: row =>
    `${row}.businessId, ${row}.date, ${row}.type, coalesce(${row}.status, ''), ${row}.isDeductible`,
  formatCondition: () => 'TRUE',
  figures: FIGURE_COLUMNS,
};

const PROJECT_TOTALS: TotalsTable = {
  name: 'projectTotals',
  keyTypes: { projectId: 'TEXT' },
  formatKey: row => `${row}.projectId`,
  formatCondition: row => `${row}.projectId NOT NULL`,
  figures: ['income', 'expenses', 'costOfGoods', 'profit'],
};

export const TOTALS_TABLES = [DAILY_TOTALS, PROJECT_TOTALS];

export function formatCreateTable({ name, keyTypes, figures }: TotalsTable) {
  const columns = [
    ...Object.entries(keyTypes).map(([column, type]) => `${column} ${type}`),
    ...['transactionCount', ...figures].map(column => `${column} INTEGER`),
  ];
  return `CREATE TABLE ${name} (
    ${columns.map(column => `${column} NOT NULL`).join(', ')},
    PRIMARY KEY (${Object.keys(keyTypes).join(', ')})
  ) STRICT, WITHOUT ROWID`;
}

/** Trigger statements that add the row `new`. */
export function formatAddition({
  name,
  formatKey,
  formatCondition,
  figures,
}: TotalsTable) {
  return `
    INSERT INTO ${name}
    SELECT ${formatKey('new')}, 1, ${figures.map(figure => `new.${figure}`).join(', ')}
    WHERE ${formatCondition('new')}
    ON CONFLICT DO UPDATE SET transactionCount = transactionCount + 1,
      ${figures.map(figure => `${figure} = ${figure} + excluded.${figure}`).join(', ')};`;
}

/** Trigger statements that subtract the row `old`. */
export function formatSubtraction({
  name,
  keyTypes,
  formatKey,
  figures,
}: TotalsTable) {
  const hasOldKey = `(${Object.keys(keyTypes).join(', ')}) = (${formatKey('old')})`;
  return `
    UPDATE ${name} SET transactionCount = transactionCount - 1,
      ${figures.map(figure => `${figure} = ${figure} - old.${figure}`).join(', ')}
    WHERE ${hasOldKey};
    DELETE FROM ${name} WHERE ${hasOldKey} AND transactionCount = 0;`;
}

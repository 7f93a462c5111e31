import {
  formatAddition,
  formatCreateTable,
  formatSubtraction,
  type TotalsTable,
} from '../initial/totalsTables';
import { formatTotalsQuery } from '../totalsQuery';

/** By month: `date` is its first day, and `categoryId` is empty for no category. */
export const CATEGORY_TOTALS: TotalsTable = {
  name: 'categoryTotals',
  keyTypes: { businessId: 'TEXT', categoryId: 'TEXT', date: 'TEXT' },
  formatKey: row =>
    `${row}.businessId, coalesce(${row}.categoryId, ''), date(${row}.date, 'start of month')`,
  formatCondition: () => 'TRUE',
  figures: ['income', 'expenses', 'deductibleExpenses'],
};

const ADD_NEW_ROW = formatAddition(CATEGORY_TOTALS);
const SUBTRACT_OLD_ROW = formatSubtraction(CATEGORY_TOTALS);

export const categoryTotalsStatements = [
  formatCreateTable(CATEGORY_TOTALS),
  `INSERT INTO categoryTotals ${formatTotalsQuery(CATEGORY_TOTALS)}`,
  `CREATE TRIGGER categoryTotalsAfterInsert AFTER INSERT ON transactions
    BEGIN ${ADD_NEW_ROW} END`,
  `CREATE TRIGGER categoryTotalsAfterDelete AFTER DELETE ON transactions
    BEGIN ${SUBTRACT_OLD_ROW} END`,
  `CREATE TRIGGER categoryTotalsAfterUpdate AFTER UPDATE ON transactions
    BEGIN ${SUBTRACT_OLD_ROW} ${ADD_NEW_ROW} END`,
];

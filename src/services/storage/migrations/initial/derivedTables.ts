import { FIGURE_COLUMNS } from './transactions';

function joinFigures(toSql: (column: string) => string): string {
  return FIGURE_COLUMNS.map(toSql).join(', ');
}

/** The primary key of the daily total that includes the transaction `row`. */
export function formatDailyTotalKey(row: string): string {
  return `${row}.businessId, ${row}.date, ${row}.type, coalesce(${row}.status, ''), ${row}.isDeductible`;
}

const DAILY_TOTAL_KEY = 'businessId, date, type, status, isDeductible';

const ADD_NEW_ROW = `
  INSERT INTO dailyTotals
  VALUES (${formatDailyTotalKey('new')}, 1, ${joinFigures(name => `new.${name}`)})
  ON CONFLICT DO UPDATE SET transactionCount = transactionCount + 1,
    ${joinFigures(name => `${name} = ${name} + excluded.${name}`)};`;

const IS_OLD_DAY = `(${DAILY_TOTAL_KEY}) = (${formatDailyTotalKey('old')})`;

const SUBTRACT_OLD_ROW = `
  UPDATE dailyTotals SET transactionCount = transactionCount - 1,
    ${joinFigures(name => `${name} = ${name} - old.${name}`)}
  WHERE ${IS_OLD_DAY};
  DELETE FROM dailyTotals WHERE ${IS_OLD_DAY} AND transactionCount = 0;`;

const INDEX_NEW_TEXT = `
  INSERT INTO transactionSearch (rowid, searchText) VALUES (new.sequence, new.searchText);`;

const UNINDEX_OLD_TEXT = `
  INSERT INTO transactionSearch (transactionSearch, rowid, searchText)
  VALUES ('delete', old.sequence, old.searchText);`;

/** Tables that only triggers write. They make sums and search independent of row count. */
export const derivedTableStatements = [
  `CREATE TABLE dailyTotals (
    businessId TEXT NOT NULL,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    status TEXT NOT NULL,
    isDeductible INTEGER NOT NULL,
    transactionCount INTEGER NOT NULL,
    ${joinFigures(name => `${name} INTEGER NOT NULL`)},
    PRIMARY KEY (${DAILY_TOTAL_KEY})
  ) STRICT, WITHOUT ROWID`,

  `CREATE VIRTUAL TABLE transactionSearch USING fts5 (
    searchText, content = transactions, content_rowid = sequence,
    tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0
  )`,

  `CREATE TRIGGER transactionInserted AFTER INSERT ON transactions
    BEGIN ${ADD_NEW_ROW} ${INDEX_NEW_TEXT} END`,
  `CREATE TRIGGER transactionDeleted AFTER DELETE ON transactions
    BEGIN ${SUBTRACT_OLD_ROW} ${UNINDEX_OLD_TEXT} END`,
  `CREATE TRIGGER transactionUpdated AFTER UPDATE ON transactions
    BEGIN ${SUBTRACT_OLD_ROW} ${ADD_NEW_ROW} END`,
  `CREATE TRIGGER transactionTextUpdated AFTER UPDATE OF searchText ON transactions
    WHEN old.searchText <> new.searchText
    BEGIN ${UNINDEX_OLD_TEXT} ${INDEX_NEW_TEXT} END`,
];

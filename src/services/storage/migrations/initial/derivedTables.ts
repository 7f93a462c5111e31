import {
  formatAddition,
  formatCreateTable,
  formatSubtraction,
  TOTALS_TABLES,
} from './totalsTables';

const ADD_NEW_ROW = TOTALS_TABLES.map(formatAddition).join('');

const SUBTRACT_OLD_ROW = TOTALS_TABLES.map(formatSubtraction).join('');

const INDEX_NEW_TEXT = `
  INSERT INTO transactionSearch (rowid, searchText) VALUES (new.sequence, new.searchText);`;

const UNINDEX_OLD_TEXT = `
  INSERT INTO transactionSearch (transactionSearch, rowid, searchText)
  VALUES ('delete', old.sequence, old.searchText);`;

/** Tables that only triggers write. They make sums and search independent of row count. */
export const derivedTableStatements = [
  ...TOTALS_TABLES.map(formatCreateTable),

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

const ROW_DEFAULTS = {
  fee: null,
  currency: null,
  payee: 'Payee',
  notes: '',
  categoryName: null,
  bankId: null,
  accountId: null,
  hint: null,
};

/** A statement as the reader returns it, with every row on `date`. */
export function createStatement(accountKind: string, date: string, rows) {
  return {
    format: 'csv',
    layoutKey: accountKind,
    accountKind,
    skippedRows: [],
    rows: rows.map((row, line) => ({ ...ROW_DEFAULTS, line, date, ...row })),
  };
}

import {
  Decimal,
  sumDecimals,
  toDecimalText,
} from '../../src/domain/money/decimal';
import { i18n } from '../../src/i18n/i18n';
import type {
  Statement,
  StatementRow,
} from '../../src/services/statements/reading/types';

/**
 * A fee on a payment leaves the account with it, and so is money out. A fee on
 * money in is withheld before it arrives, and is totaled apart.
 */
function computeTotals(rows: StatementRow[]) {
  const incomingRows = rows.filter(row => !row.amount.startsWith('-'));
  const outgoingRows = rows.filter(row => row.amount.startsWith('-'));
  const sumToText = (values: Decimal[]) => toDecimalText(sumDecimals(values));
  return {
    moneyIn: sumToText(incomingRows.map(row => Decimal(row.amount))),
    moneyOut: sumToText(
      outgoingRows.map(row => Decimal(row.fee ?? 0).minus(row.amount)),
    ),
    withheldFees: sumToText(incomingRows.map(row => Decimal(row.fee ?? 0))),
  };
}

function listQuestions({ missingRoles, questions }: Statement) {
  return [
    ...missingRoles.map(role => ({
      text: i18n.t(`statementReading.missingRoles.${role}`),
    })),
    ...questions.map(({ id, kind, params, options, samples }) => ({
      id,
      text: i18n.t(`statementReading.questions.${kind}.title`, params),
      options: options.map(option => option.value),
      samples,
    })),
  ];
}

export function buildStatementReport(statement: Statement) {
  const { format, accountKind, layoutKey, columns, rows, skippedRows } =
    statement;
  const dates = rows.map(row => row.date).sort();
  return {
    rows: rows.length,
    ...computeTotals(rows),
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
    questions: listQuestions(statement),
    format,
    accountKind,
    layoutKey,
    columns,
    skippedRows,
    entries: rows,
  };
}

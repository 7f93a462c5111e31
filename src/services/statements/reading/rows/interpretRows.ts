import type { ProgressListener } from '../../../concurrency/progress';
import {
  visitInSlices,
  yieldToEventLoop,
} from '../../../concurrency/timeSlicing';
import { resolveDateOrder } from '../ambiguity/dateOrder';
import { resolveDecimalMark } from '../ambiguity/decimalMark';
import { resolveDirections } from '../ambiguity/direction';
import { type Ambiguity, QuestionLog } from '../ambiguity/questionLog';
import { resolveSummaryRows } from '../summaries/resolveSummaryRows';
import type {
  ReadSettings,
  SkippedRow,
  StatementQuestion,
  StatementRow,
  TableRow,
} from '../types';
import { detectAccountKind } from './accountKind';
import { createRowBuilder, type Interpretation } from './buildRow';
import type { ColumnReader } from './columnReader';
import type { ParsedRow } from './parseRows';
import { toRowExcerpt, toSkippedRow } from './rowExcerpt';

const SAMPLE_ROW_COUNT = 3;

/** Resolves what holds for the whole file, then builds each row accordingly. */
export async function interpretRows(
  parsedRows: ParsedRow[],
  columns: ColumnReader,
  answers: ReadSettings['answers'],
  onProgress: ProgressListener,
) {
  const { source } = columns;
  const questionLog = new QuestionLog(answers);
  const unlabeledRows = parsedRows.filter(row => !row.hasBalanceLabel);
  const accountKind =
    source.accountKind ?? detectAccountKind(unlabeledRows, columns);
  const decimalMark = await resolveDecimalMark(
    unlabeledRows,
    source.format,
    questionLog,
  );
  const context = { columns, accountKind, decimalMark, questionLog };
  const dateOrder = resolveDateOrder(unlabeledRows, context);
  await yieldToEventLoop();
  const summaryRows = await resolveSummaryRows(parsedRows, dateOrder, context);
  const transactionRows = parsedRows.filter(row => !summaryRows.has(row));
  await yieldToEventLoop();
  const { getMultiplier, roles } = await resolveDirections(
    transactionRows,
    context,
  );
  await yieldToEventLoop();

  const buildRow = createRowBuilder(transactionRows, columns, accountKind);
  const getInterpretation = (row: ParsedRow): Interpretation => ({
    dateOrder,
    decimalMark,
    multiplier: getMultiplier(row),
    isSummary: summaryRows.has(row),
  });

  function toQuestion(ambiguity: Ambiguity): StatementQuestion {
    const { id, kind, params, field } = ambiguity;
    const sampleRows = ambiguity.sampleRows.slice(0, SAMPLE_ROW_COUNT);
    const options = ambiguity.options.map(({ answer, value }) => ({
      value: answer,
      rows: sampleRows
        .map(row =>
          buildRow(row, { ...getInterpretation(row), [field]: value }),
        )
        .filter(result => typeof result !== 'string'),
    }));
    const samples = sampleRows.map(row => toRowExcerpt(row.tableRow));
    return { id, kind, params, samples, options };
  }

  const rows: StatementRow[] = [];
  // A row with amounts in two columns is listed once.
  const skippedRows = new Map<TableRow, SkippedRow>();
  await visitInSlices(
    parsedRows,
    row => {
      const result = buildRow(row, getInterpretation(row));
      if (typeof result === 'string') {
        skippedRows.set(row.tableRow, toSkippedRow(row.tableRow, result));
      } else {
        rows.push(result);
      }
    },
    onProgress,
  );
  return {
    accountKind,
    roles,
    rows,
    skippedRows: [...skippedRows.values()],
    questions: questionLog.unanswered.map(toQuestion),
    answeredQuestions: questionLog.answered.map(toQuestion),
  };
}

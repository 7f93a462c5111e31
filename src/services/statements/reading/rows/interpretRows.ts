import type { ProgressListener } from '../../../concurrency/progress';
import {
  visitInSlices,
  yieldToEventLoop,
} from '../../../concurrency/timeSlicing';
import { resolveDateOrder } from '../ambiguity/dateOrder';
import { resolveDecimalMark } from '../ambiguity/decimalMark';
import { resolveDirections } from '../ambiguity/direction';
import { type Ambiguity, QuestionLog } from '../ambiguity/questionLog';
import type {
  ReadSettings,
  SkippedRow,
  StatementQuestion,
  StatementRow,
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
  const accountKind =
    source.accountKind ?? detectAccountKind(parsedRows, columns);
  const decimalMark = await resolveDecimalMark(
    parsedRows,
    source.format,
    questionLog,
  );
  const context = { columns, accountKind, decimalMark, questionLog };
  const dateOrder = resolveDateOrder(parsedRows, context);
  await yieldToEventLoop();
  const { getMultiplier, roles } = await resolveDirections(parsedRows, context);
  await yieldToEventLoop();

  const buildRow = createRowBuilder(parsedRows, columns, accountKind);
  const getInterpretation = (row: ParsedRow): Interpretation => ({
    dateOrder,
    decimalMark,
    multiplier: getMultiplier(row),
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
  const skippedRows: SkippedRow[] = [];
  await visitInSlices(
    parsedRows,
    row => {
      const result = buildRow(row, getInterpretation(row));
      if (typeof result === 'string') {
        skippedRows.push(toSkippedRow(row.tableRow, result));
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
    skippedRows,
    questions: questionLog.unanswered.map(toQuestion),
    answeredQuestions: questionLog.answered.map(toQuestion),
  };
}

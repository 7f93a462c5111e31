import type { DecimalMark } from '../../../../domain/money/parseNumber';
import type { ColumnReader } from '../rows/columnReader';
import type { AccountKind } from '../types';
import type { QuestionLog } from './questionLog';

/** What is known about a file when its date order and directions are resolved. */
export interface ResolutionContext {
  columns: ColumnReader;
  accountKind: AccountKind;
  decimalMark: DecimalMark;
  questionLog: QuestionLog;
}

import { i18n } from '../../../i18n/i18n';
import type { StatementQuestion } from '../../../services/statements/reading/types';

export function getQuestionTitle({ kind, params }: StatementQuestion): string {
  return i18n.t(`statementReading.questions.${kind}.title`, params);
}

export function getOptionLabel(
  { kind }: StatementQuestion,
  value: string,
): string {
  return i18n.t(`statementReading.questions.${kind}.options.${value}`, {
    defaultValue: value,
  });
}

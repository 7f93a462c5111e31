import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { IconAction } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { getRowCurrency } from '../../../services/statements/planning/rates';
import type { StatementQuestion } from '../../../services/statements/reading/types';
import { getOptionLabel, getQuestionTitle } from './questionText';
import { SampleRow } from './SampleRow';
import type { StepProps } from './stepProps';

interface QuestionStepProps extends StepProps {
  question: StatementQuestion;
  action: IconAction;
}

export function QuestionStep({
  draft,
  question,
  action,
  onAnswer,
}: QuestionStepProps) {
  const { t } = useTranslation();
  const { settings } = draft;

  function chooseOption(value: string) {
    const answers = { ...settings.answers, [question.id]: value };
    onAnswer({ settings: { ...settings, answers } });
  }

  return (
    <StackScreen
      title={t('statements.title')}
      subtitle={draft.fileName}
      action={action}
    >
      <ScrollBody>
        <Text variant="figure" role="heading">
          {getQuestionTitle(question)}
        </Text>
        {question.kind === 'summaryRow' && (
          <Text color="textSecondary">
            {t('statementReading.questions.summaryRow.explanation')}
          </Text>
        )}
        {question.options.map(({ value, rows }) => (
          <Card key={value} gap="sm">
            {rows.map((row, index) => (
              <SampleRow
                key={index}
                row={row}
                currency={getRowCurrency(row, settings, draft.baseCurrency)}
              />
            ))}
            <Button
              variant="soft"
              label={getOptionLabel(question, value)}
              onPress={() => chooseOption(value)}
            />
          </Card>
        ))}
        <Card title={t('statements.question.samples')} gap="xs">
          {question.samples.map(({ text }, index) => (
            <Text
              key={index}
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
            >
              {text}
            </Text>
          ))}
        </Card>
        <Text variant="caption" color="textSecondary">
          {t('statements.question.hint')}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}

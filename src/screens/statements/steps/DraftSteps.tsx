import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/modals/useConfirm';
import type { IconAction } from '../../../components/ui/IconButton';
import type { StatementImport } from '../../../domain/statementImport';
import { ReviewStep } from '../review/ReviewStep';
import { ColumnsStep } from './ColumnsStep';
import { QuestionStep } from './QuestionStep';
import { RatesStep } from './RatesStep';
import type { EditorName, StepProps } from './stepProps';

interface DraftStepsProps extends StepProps {
  onImported: (statementImport: StatementImport) => void;
}

/** Renders the step for the first missing input, or else the review. Remounts for each `draft`. */
export function DraftSteps({ draft, onAnswer, onImported }: DraftStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [plan, setPlan] = useState(draft.plan);
  const [editorName, setEditorName] = useState<EditorName | null>(null);
  const isRevised = plan !== draft.plan;

  async function confirmDiscard() {
    return (
      !isRevised ||
      confirm({
        title: t('common.unsaved.title'),
        message: t('statements.review.discard'),
        confirmLabel: t('common.unsaved.discard'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(isRevised || editorName !== null, async ({ data }) => {
    if (editorName !== null) {
      setEditorName(null);
    } else if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  const stepProps: StepProps = {
    draft,
    onAnswer: async answers => {
      if (await confirmDiscard()) {
        onAnswer(answers);
      }
    },
  };
  const columnsAction: IconAction = {
    icon: 'table-edit',
    label: t('statements.columns.open'),
    onPress: () => setEditorName('columns'),
  };
  const {
    missingRoles,
    questions: [question],
  } = draft.statement;

  if (editorName === 'columns' || missingRoles.length > 0) {
    return <ColumnsStep {...stepProps} />;
  }
  if (question) {
    return (
      <QuestionStep {...stepProps} question={question} action={columnsAction} />
    );
  }
  if (editorName === 'rates' || !plan) {
    return <RatesStep {...stepProps} action={columnsAction} />;
  }
  return (
    <ReviewStep
      draft={draft}
      plan={plan}
      action={columnsAction}
      onPlanChange={setPlan}
      onEdit={setEditorName}
      onImported={onImported}
    />
  );
}

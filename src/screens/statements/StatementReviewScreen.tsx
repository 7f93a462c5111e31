import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { withErrorToast } from '../../components/modals/toast';
import { Card } from '../../components/ui/Card';
import { TaskProgress } from '../../components/ui/TaskProgress';
import type { StatementImport } from '../../domain/statementImport';
import type { PickedFile } from '../../services/device/pickers';
import { useImportDraft } from '../../state/statements';
import { useAppNavigation } from '../navigation';
import { DraftSteps } from './steps/DraftSteps';
import { FailureStep } from './steps/FailureStep';
import { ResultStep } from './steps/ResultStep';

export interface StatementReviewParams {
  file: PickedFile;
  businessId: string;
}

interface StatementReviewScreenProps {
  route: { params: StatementReviewParams };
}

/** The steps share one route, because a parsed file is too large for route params. */
export function StatementReviewScreen({ route }: StatementReviewScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { file, businessId } = route.params;
  const { draft, openError, progress, cancelTask, changeAnswers } =
    useImportDraft(file, businessId);
  const [result, setResult] = useState<StatementImport | null>(null);

  if (result) {
    return <ResultStep statementImport={result} />;
  }
  if (openError) {
    return (
      <FailureStep
        error={openError}
        fileName={file.name}
        businessId={businessId}
      />
    );
  }
  if (draft && progress === null) {
    return (
      <DraftSteps
        draft={draft}
        onAnswer={withErrorToast(changeAnswers)}
        onImported={setResult}
      />
    );
  }
  return (
    <StackScreen title={t('statements.title')} subtitle={file.name}>
      <ScrollBody>
        <Card>
          <TaskProgress
            label={t('statements.reading.running')}
            progress={progress ?? 0}
            onCancel={draft ? cancelTask : navigation.goBack}
          />
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}

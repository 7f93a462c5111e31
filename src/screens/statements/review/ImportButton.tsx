import { useTranslation } from 'react-i18next';
import { withErrorToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { TaskProgress } from '../../../components/ui/TaskProgress';
import { Text } from '../../../components/ui/Text';
import type { StatementImport } from '../../../domain/statementImport';
import type { ImportPlan } from '../../../services/statements/planning/types';
import { useImportStatement } from '../../../state/statements';
import { useProgressTask } from '../../../state/useProgressTask';
import { useAppNavigation } from '../../navigation';

interface ImportButtonProps {
  plan: ImportPlan;
  /** The rows that the plan adds or matches. */
  rowCount: number;
  onImported: (statementImport: StatementImport) => void;
}

export function ImportButton({
  plan,
  rowCount,
  onImported,
}: ImportButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importStatement = useImportStatement();
  const { progress, runTask, cancelTask } = useProgressTask();
  const handleImport = withErrorToast(() =>
    runTask(async onProgress =>
      onImported(await importStatement({ plan, onProgress })),
    ),
  );

  if (progress !== null) {
    return (
      <TaskProgress
        label={t('statements.review.running')}
        progress={progress}
        onCancel={cancelTask}
      />
    );
  }
  if (rowCount > 0) {
    return (
      <Button
        label={t('statements.review.import', { count: rowCount })}
        onPress={handleImport}
      />
    );
  }
  return (
    <>
      <Text variant="label" color="textSecondary" align="center">
        {t('statements.review.nothingNew')}
      </Text>
      <Button
        variant="soft"
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
}

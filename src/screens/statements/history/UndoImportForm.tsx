import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/layout/QueryContent';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { TaskProgress } from '../../../components/ui/TaskProgress';
import { Text } from '../../../components/ui/Text';
import { toIsoDate } from '../../../domain/dates/isoDate';
import type { StatementImport } from '../../../domain/statementImport';
import { useFormatters } from '../../../state/services';
import { useEditedRowCount, useUndoImport } from '../../../state/statements';
import { useProgressTask } from '../../../state/useProgressTask';

interface UndoImportFormProps {
  statementImport: StatementImport;
  onDone: () => void;
}

export function UndoImportForm({
  statementImport,
  onDone,
}: UndoImportFormProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, fileName, addedCount, matchedCount, createdAt } = statementImport;
  const editedCountQuery = useEditedRowCount(statementImport);
  const undoImport = useUndoImport();
  const { progress, runTask, cancelTask } = useProgressTask();

  const handleUndo = withErrorToast((isKeepingEdited: boolean) =>
    runTask(async onProgress => {
      await undoImport({ id, isKeepingEdited, onProgress });
      showToast(t('statements.undo.done'));
      onDone();
    }),
  );

  function renderChoices(editedCount: number) {
    const hasEdits = editedCount > 0;
    return (
      <>
        {hasEdits && (
          <Notice
            tone="warning"
            message={t('statements.undo.edited', { count: editedCount })}
          />
        )}
        {hasEdits && (
          <Button
            label={t('statements.undo.keepEdited')}
            onPress={() => handleUndo(true)}
          />
        )}
        <Button
          tone="negative"
          variant={hasEdits ? 'soft' : 'filled'}
          label={t(
            hasEdits
              ? 'statements.undo.removeEdited'
              : 'statements.undo.confirm',
          )}
          onPress={() => handleUndo(false)}
        />
      </>
    );
  }

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('statements.history.importedOn', {
          date: formatDate(toIsoDate(createdAt)),
        })}
      </Text>
      {addedCount > 0 && (
        <Text>
          {t('statements.undo.added', { count: addedCount, fileName })}
        </Text>
      )}
      {matchedCount > 0 && <Text>{t('statements.undo.matched')}</Text>}
      {progress === null ? (
        <QueryContent query={editedCountQuery}>{renderChoices}</QueryContent>
      ) : (
        <TaskProgress
          label={t('statements.undo.running')}
          progress={progress}
          onCancel={cancelTask}
        />
      )}
    </>
  );
}

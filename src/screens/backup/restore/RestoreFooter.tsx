import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { TaskProgress } from '../../../components/ui/TaskProgress';
import type { RestoreFlow } from './useRestoreFlow';

interface RestoreFooterProps {
  flow: RestoreFlow;
}

export function RestoreFooter({ flow }: RestoreFooterProps) {
  const { t } = useTranslation();
  const { target, progress, staged, commitProgress } = flow;

  if (progress !== null) {
    return (
      <TaskProgress
        label={t('backup.restore.checking')}
        progress={progress}
        onCancel={flow.cancelTask}
      />
    );
  }
  if (!staged) {
    return (
      <Button
        variant={target === 'unreadable' ? 'soft' : 'filled'}
        icon="folder-open-outline"
        label={t('backup.restore.chooseFile')}
        onPress={flow.chooseFile}
      />
    );
  }
  if (commitProgress !== null) {
    return (
      <TaskProgress
        label={t('backup.restore.replacing')}
        progress={commitProgress}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="soft"
        tone="neutral"
        label={t('common.cancel')}
        onPress={flow.discardStaged}
      />
      <Button
        tone={target === 'empty' ? 'positive' : 'negative'}
        label={t(`backup.restore.${target}.confirm`)}
        onPress={flow.commitStaged}
      />
    </ButtonRow>
  );
}

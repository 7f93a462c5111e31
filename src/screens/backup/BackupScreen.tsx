import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { showToast, withErrorToast } from '../../components/modals/toast';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Divider';
import { Notice } from '../../components/ui/Notice';
import { TaskProgress } from '../../components/ui/TaskProgress';
import { ValueRow } from '../../components/ui/ValueRow';
import { useBackup } from '../../state/backup';
import { useFormatters } from '../../state/services';
import { useSetting } from '../../state/settings';
import { useProgressTask } from '../../state/useProgressTask';
import { BooksContentsCard } from './BooksContentsCard';
import { InconsistencyNotice } from './InconsistencyNotice';
import { IntroCard } from './IntroCard';
import { MissingFilesNotice } from './MissingFilesNotice';

export function BackupScreen() {
  const { t } = useTranslation();
  const { violatedInvariants, saveBackup } = useBackup();
  const { formatInstant } = useFormatters();
  const lastBackupAt = useSetting('lastBackupAt');
  const { progress, runTask, cancelTask } = useProgressTask();
  const [missingFileNames, setMissingFileNames] = useState<string[]>([]);

  const handleSave = withErrorToast(() =>
    runTask(async onProgress => {
      const result = await saveBackup(onProgress);
      setMissingFileNames(result.missingFileNames);
      if (result.isSaved) {
        showToast(t('backup.create.saved'));
      } else {
        showToast(t('backup.create.notSaved'), { tone: 'warning' });
      }
    }),
  );

  return (
    <StackScreen
      title={t('backup.menu.Backup.title')}
      footer={
        progress === null ? (
          <Button
            icon="content-save-outline"
            label={t('backup.create.save')}
            onPress={handleSave}
          />
        ) : (
          <TaskProgress
            label={t('backup.create.progress')}
            progress={progress}
            onCancel={cancelTask}
          />
        )
      }
    >
      <ScrollBody>
        <InconsistencyNotice violatedInvariants={violatedInvariants} />
        <MissingFilesNotice fileNames={missingFileNames} />
        <IntroCard
          icon="cellphone-lock"
          heading={t('backup.create.heading')}
          message={t('backup.create.message')}
        >
          <Divider />
          <ValueRow
            label={t('backup.create.last')}
            value={
              lastBackupAt
                ? formatInstant(lastBackupAt)
                : t('backup.create.never')
            }
            color={lastBackupAt ? 'text' : 'warning'}
          />
        </IntroCard>
        <BooksContentsCard title={t('backup.contents.title')} />
        <Notice
          tone="neutral"
          icon="lock-open-outline"
          message={t('backup.create.notEncrypted')}
        />
      </ScrollBody>
    </StackScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { withErrorToast } from '../../components/modals/toast';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { TaskProgress } from '../../components/ui/TaskProgress';
import { exportCsv } from '../../services/export/exportCsv';
import { useServices } from '../../state/services';
import { useProgressTask } from '../../state/useProgressTask';
import { BooksContentsCard } from './BooksContentsCard';
import { IntroCard } from './IntroCard';

export function ExportCsvScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { progress, runTask, cancelTask } = useProgressTask();
  const handleExport = withErrorToast(() =>
    runTask(onProgress => exportCsv(services, onProgress)),
  );

  return (
    <StackScreen
      title={t('backup.menu.ExportCsv.title')}
      footer={
        progress === null ? (
          <Button
            icon="share-variant-outline"
            label={t('backup.export.start')}
            onPress={handleExport}
          />
        ) : (
          <TaskProgress
            label={t('backup.export.progress')}
            progress={progress}
            onCancel={cancelTask}
          />
        )
      }
    >
      <ScrollBody>
        <IntroCard
          icon="file-delimited-outline"
          tone="info"
          heading={t('backup.export.heading')}
          message={t('backup.export.message')}
        />
        <BooksContentsCard title={t('backup.contents.title')} />
        <Notice tone="neutral" message={t('backup.export.notBackup')} />
      </ScrollBody>
    </StackScreen>
  );
}

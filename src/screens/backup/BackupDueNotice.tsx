import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { hasBackupIntervalElapsed } from '../../domain/backupInterval';
import { useSetting } from '../../state/settings';
import { useToday } from '../../state/today';
import { useAppNavigation } from '../navigation';

/** Renders nothing until a backup is due. */
export function BackupDueNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (
    !hasBackupIntervalElapsed(
      useSetting('firstChangeSinceBackupAt'),
      useToday(),
    )
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="shield-alert-outline"
      message={t('backup.dueNotice')}
      action={{
        label: t('backup.create.start'),
        onPress: () => navigation.navigate('Backup'),
      }}
    />
  );
}

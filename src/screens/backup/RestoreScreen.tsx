import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { useCommitRestore } from '../../state/backup';
import { useBusinessesQuery } from '../../state/businesses';
import { useServices } from '../../state/services';
import { IntroCard } from './IntroCard';
import { RestoreBody } from './restore/RestoreBody';
import { RestoreFooter } from './restore/RestoreFooter';
import { useRestoreFlow } from './restore/useRestoreFlow';

/** Opened from Settings, and from onboarding on a new phone. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const isEmpty = useBusinessesQuery().data?.length === 0;
  const flow = useRestoreFlow(
    useServices(),
    isEmpty ? 'empty' : 'books',
    useCommitRestore(),
  );
  return (
    <StackScreen
      title={t('backup.menu.Restore.title')}
      footer={<RestoreFooter flow={flow} />}
    >
      <RestoreBody flow={flow}>
        <IntroCard
          icon="backup-restore"
          heading={t('backup.restore.heading')}
          message={t('backup.restore.message')}
        />
      </RestoreBody>
    </StackScreen>
  );
}

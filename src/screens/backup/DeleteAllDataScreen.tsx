import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { withErrorToast } from '../../components/modals/toast';
import { Button } from '../../components/ui/Button';
import { InputBox } from '../../components/ui/InputBox';
import { Notice } from '../../components/ui/Notice';
import { useDeleteAllData } from '../../state/backup';
import { useFormatters } from '../../state/services';
import { useSetting } from '../../state/settings';
import { useAppNavigation } from '../navigation';
import { BooksContentsCard } from './BooksContentsCard';
import { IntroCard } from './IntroCard';

export function DeleteAllDataScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatInstant } = useFormatters();
  const lastBackupAt = useSetting('lastBackupAt');
  const deleteAllData = useDeleteAllData();
  const [confirmation, setConfirmation] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const isConfirmed =
    confirmation.trim().toUpperCase() === t('backup.delete.confirmationWord');

  const handleDelete = withErrorToast(() => {
    setIsDeleting(true);
    return deleteAllData().finally(() => setIsDeleting(false));
  });

  const warning = lastBackupAt
    ? t('backup.delete.lastBackup', {
        dateTime: formatInstant(lastBackupAt),
      })
    : t('backup.delete.noBackup');

  return (
    <StackScreen
      title={t('backup.menu.DeleteAllData.title')}
      footer={
        <Button
          tone="negative"
          icon="trash-can-outline"
          label={t('backup.delete.start')}
          isDisabled={!isConfirmed}
          isBusy={isDeleting}
          onPress={handleDelete}
        />
      }
    >
      <ScrollBody>
        <IntroCard
          icon="alert-outline"
          tone="negative"
          heading={t('backup.delete.heading')}
          message={t('backup.delete.message')}
        >
          <Notice
            tone="warning"
            message={warning}
            action={{
              label: t('backup.delete.backUpFirst'),
              onPress: () => navigation.navigate('Backup'),
            }}
          />
          <FieldFrame label={t('backup.delete.confirmationLabel')}>
            <InputBox
              aria-label={t('backup.delete.confirmationLabel')}
              autoCapitalize="characters"
              autoCorrect={false}
              value={confirmation}
              onChangeText={setConfirmation}
            />
          </FieldFrame>
        </IntroCard>
        <BooksContentsCard title={t('backup.delete.contents')} />
      </ScrollBody>
    </StackScreen>
  );
}

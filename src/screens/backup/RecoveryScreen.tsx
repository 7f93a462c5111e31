import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Page } from '../../components/layout/Page';
import { showToast, withErrorToast } from '../../components/modals/toast';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { describeError } from '../../i18n/describeError';
import { recoverBooks } from '../../services/backup/restore/recoverBooks';
import { shareBooksFile } from '../../services/backup/shareBooksFile';
import type { DeviceServices } from '../../services/device/deviceServices';
import { isCorruptionError } from '../../services/storage/sqlErrors';
import type { ReloadNotice } from '../../state/booksLifecycle';
import { sizes, spacing } from '../../theme/scales';
import { IntroCard } from './IntroCard';
import { RestoreBody } from './restore/RestoreBody';
import { RestoreFooter } from './restore/RestoreFooter';
import { useRestoreFlow } from './restore/useRestoreFlow';

interface RecoveryScreenProps {
  device: DeviceServices;
  /** Why the books did not open. */
  error: unknown;
  /** Resolves to whether they opened. */
  openBooks: (notice?: ReloadNotice) => Promise<boolean>;
}

export function RecoveryScreen({
  device,
  error,
  openBooks,
}: RecoveryScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isOpening, setIsOpening] = useState(false);
  const flow = useRestoreFlow(device, 'unreadable', async staged => {
    await recoverBooks(device, staged);
    await openBooks({ message: t('backup.restore.done'), tone: 'positive' });
  });

  async function handleRetry() {
    setIsOpening(true);
    if (!(await openBooks())) {
      showToast(t('backup.recovery.retryFailed'), { tone: 'negative' });
    }
    setIsOpening(false);
  }

  return (
    <Page footer={<RestoreFooter flow={flow} />}>
      <Title $topInset={insets.top} variant="title" role="heading">
        {t('common.appName')}
      </Title>
      <RestoreBody flow={flow}>
        <IntroCard
          icon="database-alert-outline"
          tone="negative"
          heading={t('backup.recovery.title')}
          message={
            isCorruptionError(error)
              ? t('backup.errors.damagedDatabase')
              : describeError(error)
          }
        >
          <Notice
            tone="neutral"
            icon="shield-check-outline"
            message={t('backup.recovery.untouched')}
          />
          <ButtonRow>
            <Button
              label={t('common.retry')}
              isBusy={isOpening}
              onPress={handleRetry}
            />
            <Button
              variant="soft"
              tone="neutral"
              label={t('backup.recovery.saveFile')}
              onPress={withErrorToast(() => shareBooksFile(device))}
            />
          </ButtonRow>
        </IntroCard>
      </RestoreBody>
    </Page>
  );
}

const Title = styled(Text)<{ $topInset: number }>`
  flex-shrink: 0;
  margin: ${({ $topInset }) => $topInset + spacing.lg}px ${sizes.gutter}px 0;
`;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withErrorToast } from '../../../components/modals/toast';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { StatementRequest } from '../../../services/documents/statement/renderStatement';
import { useShareDocument } from '../../../state/documents';
import { useAppNavigation } from '../../navigation';

interface StatementActionsProps {
  request: StatementRequest;
}

export function StatementActions({ request }: StatementActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareDocument = useShareDocument();
  const [isSending, setIsSending] = useState(false);

  const sendStatement = withErrorToast(async () => {
    setIsSending(true);
    const outcome = await shareDocument(request).finally(() =>
      setIsSending(false),
    );
    if (outcome === 'noTarget') {
      showToast(t('documents.errors.noShareTarget'), { tone: 'negative' });
    }
  });

  return (
    <ButtonRow>
      <Button
        variant="soft"
        icon="eye-outline"
        label={t('receivables.statement.preview')}
        onPress={() => navigation.navigate('DocumentPreview', { request })}
      />
      <Button
        icon="send-outline"
        label={t('receivables.statement.send')}
        isBusy={isSending}
        onPress={sendStatement}
      />
    </ButtonRow>
  );
}

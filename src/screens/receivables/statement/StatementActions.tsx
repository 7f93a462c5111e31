import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { StatementRequest } from '../../../services/documents/statement/renderStatement';
import { useShareDocument } from '../../../state/documents';
import { useAppNavigation } from '../../navigation';
import { useShareAction } from '../../reports/shared/useShareAction';

interface StatementActionsProps {
  request: StatementRequest;
}

export function StatementActions({ request }: StatementActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareDocument = useShareDocument();
  const { isSharing, share } = useShareAction(() => shareDocument(request));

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
        isBusy={isSharing}
        onPress={share}
      />
    </ButtonRow>
  );
}

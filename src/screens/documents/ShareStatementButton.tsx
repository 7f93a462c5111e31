import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { ClientStatementRequest } from '../../services/documents/statement/renderClientStatement';
import { useShareDocument } from '../../state/documents';
import { useShareAction } from '../common/useShareAction';

interface ShareStatementButtonProps {
  request: ClientStatementRequest;
}

export function ShareStatementButton({ request }: ShareStatementButtonProps) {
  const { t } = useTranslation();
  const shareDocument = useShareDocument();
  const { isSharing, handleShare } = useShareAction(() =>
    shareDocument(request),
  );
  return (
    <Button
      icon="send-outline"
      label={t('receivables.statement.send')}
      isBusy={isSharing}
      onPress={handleShare}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { StatementRequest } from '../../services/documents/statement/renderStatement';
import { useShareDocument } from '../../state/documents';
import { useShareAction } from '../common/useShareAction';

interface ShareStatementButtonProps {
  request: StatementRequest;
}

export function ShareStatementButton({ request }: ShareStatementButtonProps) {
  const { t } = useTranslation();
  const shareDocument = useShareDocument();
  const { isSharing, share } = useShareAction(() => shareDocument(request));
  return (
    <Button
      icon="send-outline"
      label={t('receivables.statement.send')}
      isBusy={isSharing}
      onPress={share}
    />
  );
}

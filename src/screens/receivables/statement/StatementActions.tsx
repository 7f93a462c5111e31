import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { ClientStatementRequest } from '../../../services/documents/statement/renderClientStatement';
import { ShareStatementButton } from '../../documents/ShareStatementButton';
import { useAppNavigation } from '../../navigation';

interface StatementActionsProps {
  request: ClientStatementRequest;
}

export function StatementActions({ request }: StatementActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ButtonRow>
      <Button
        variant="soft"
        icon="eye-outline"
        label={t('receivables.statement.preview')}
        onPress={() => navigation.navigate('DocumentPreview', { request })}
      />
      <ShareStatementButton request={request} />
    </ButtonRow>
  );
}

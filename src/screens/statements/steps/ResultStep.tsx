import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { StatementImport } from '../../../domain/statementImport';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';

interface ResultStepProps {
  statementImport: StatementImport;
}

export function ResultStep({ statementImport }: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatters();
  const {
    businessId,
    fileName,
    firstDate,
    lastDate,
    addedCount,
    matchedCount,
  } = statementImport;
  const sentences = compact([
    t('statements.result.added', { count: addedCount }),
    matchedCount > 0 && t('statements.result.matched', { count: matchedCount }),
  ]);

  function openTransactions() {
    const range = { from: firstDate, to: lastDate };
    navigation.replace('TransactionResults', {
      title: t('common.tabs.Transactions'),
      subtitle: formatDateRange(range),
      filter: { businessIds: [businessId], range },
    });
  }

  return (
    <StackScreen
      title={t('statements.title')}
      subtitle={fileName}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollBody>
        <EmptyState
          icon="check"
          title={t('statements.result.title')}
          message={sentences.join(' ')}
        >
          <Button
            variant="soft"
            label={t('statements.result.seeEntries')}
            onPress={openTransactions}
          />
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}

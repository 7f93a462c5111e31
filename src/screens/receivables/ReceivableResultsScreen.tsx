import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useReceivableResults } from '../../state/receivables';
import { useFormatters } from '../../state/services';
import { type ScreenProps, useAppNavigation } from '../navigation';
import { AgingCard } from './aging/AgingCard';
import { ReceivableRow } from './aging/ReceivableRow';
import { GroupedCardList } from './GroupedCardList';

export function ReceivableResultsScreen({
  route,
}: ScreenProps<'ReceivableResults'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { title, subtitle, filter } = route.params;
  const { contactId, bucket, currency } = filter;
  const query = useReceivableResults(filter);
  const isClientTotal = contactId !== undefined && bucket === undefined;

  return (
    <StackScreen title={title} subtitle={subtitle}>
      <QueryContent query={query}>
        {({ report, receivables }) => (
          <GroupedCardList
            sections={[
              {
                title: t('receivables.count', { count: receivables.length }),
                value: formatMoney(report.aging.total, currency),
                items: receivables,
              },
            ]}
            renderItem={receivable => (
              <ReceivableRow receivable={receivable} baseCurrency={currency} />
            )}
            header={
              isClientTotal ? (
                <Column>
                  <AgingCard report={report} clientName={title} />
                  {contactId !== null && (
                    <Button
                      variant="soft"
                      icon="text-box-outline"
                      label={t('receivables.statement.open')}
                      onPress={() =>
                        navigation.navigate('ClientStatement', { contactId })
                      }
                    />
                  )}
                </Column>
              ) : null
            }
            emptyState={
              <EmptyState
                icon="check-circle-outline"
                title={t('receivables.empty.resultsTitle')}
                message={t('receivables.empty.resultsMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

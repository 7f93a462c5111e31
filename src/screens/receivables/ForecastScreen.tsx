import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useForecast } from '../../state/receivables';
import { useFormatters } from '../../state/services';
import { useAppNavigation } from '../navigation';
import { ExpectedPaymentRow } from './forecast/ExpectedPaymentRow';
import { ForecastCard } from './forecast/ForecastCard';
import { GroupedCardList } from './GroupedCardList';
import { ScopeToolbar } from './ScopeToolbar';
import { useCurrencyGroup } from './useCurrencyGroup';

export function ForecastScreen() {
  const { t } = useTranslation();
  const { formatDateRange, formatSignedMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { group, selectCurrency } = useCurrencyGroup();
  const query = useForecast(group);
  const hasPayments = query.data?.weeks.some(week => week.payments.length > 0);

  return (
    <StackScreen title={t('receivables.forecast.title')}>
      <ScopeToolbar
        currency={group.currency}
        onCurrencyChange={selectCurrency}
      />
      <QueryContent query={query}>
        {forecast => (
          <GroupedCardList
            sections={forecast.weeks.map(week => ({
              title: formatDateRange(week),
              value: formatSignedMoney(week.net, forecast.currency),
              items: week.payments,
            }))}
            scrollResetKey={JSON.stringify(group)}
            renderItem={payment => (
              <ExpectedPaymentRow
                payment={payment}
                currency={forecast.currency}
              />
            )}
            header={hasPayments ? <ForecastCard forecast={forecast} /> : null}
            emptyState={
              <EmptyState
                icon="chart-timeline-variant"
                title={t('receivables.forecast.emptyTitle')}
                message={t('receivables.forecast.emptyMessage')}
              >
                <Button
                  label={t('receivables.forecast.openRecurring')}
                  onPress={() => navigation.navigate('Recurrences')}
                />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

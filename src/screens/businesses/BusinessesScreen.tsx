import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { CardList } from '../../components/lists/CardList';
import { CardRow } from '../../components/lists/CardRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { Badge } from '../../components/ui/Badge';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { Notice } from '../../components/ui/Notice';
import { formatDocumentNumber } from '../../domain/invoices/invoice';
import { useBusinesses, useScope } from '../../state/scope';
import { useAppNavigation } from '../navigation';

export function BusinessesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const businesses = useBusinesses();
  const { activeBusiness } = useScope();
  const hasSeveralBusinesses = businesses.length > 1;

  return (
    <StackScreen title={t('more.Businesses.title')}>
      <CardList
        data={businesses}
        keyExtractor={business => business.id}
        renderItem={({ item: business }) => (
          <CardRow
            icon="storefront-outline"
            title={business.name}
            subtitle={joinDetails([
              business.baseCurrency,
              t('businesses.numbering.invoice.preview', {
                number: formatDocumentNumber(
                  business.invoicePrefix,
                  business.nextInvoiceNo,
                ),
              }),
            ])}
            badges={
              hasSeveralBusinesses &&
              business.id === activeBusiness.id && (
                <Badge tone="positive" label={t('businesses.active')} />
              )
            }
            hasChevron
            onPress={() =>
              navigation.navigate('BusinessEditor', { id: business.id })
            }
          />
        )}
        ListFooterComponent={
          <Notice tone="neutral" message={t('businesses.listHint')} />
        }
        hasFloatingButton
      />
      <FloatingAddButton
        label={t('common.addBusiness')}
        onPress={() => navigation.navigate('BusinessEditor', {})}
      />
    </StackScreen>
  );
}

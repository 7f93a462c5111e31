import { useTranslation } from 'react-i18next';
import type { CurrencyGroup } from '../../../domain/business';
import { useAppNavigation } from '../../navigation';

/** Opens the unpaid invoices and pending income that add up to the outstanding figure. */
export function useOpenOutstanding(group: CurrencyGroup) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate('ReceivableResults', {
      title: t('reports.outstanding.title'),
      subtitle: t('reports.outstanding.subtitle'),
      filter: group,
    });
}

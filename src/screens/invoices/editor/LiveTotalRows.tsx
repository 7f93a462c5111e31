import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import type { Business } from '../../../domain/business';
import { TotalRows } from '../TotalRows';
import { useLiveTotals } from './useLiveTotals';

interface LiveTotalRowsProps {
  business: Business;
}

export function LiveTotalRows({ business }: LiveTotalRowsProps) {
  const { t } = useTranslation();
  const pricing = useLiveTotals();
  if (!pricing) {
    return <Notice tone="negative" message={t('invoices.errors.noTotal')} />;
  }
  const { terms, totals } = pricing;
  return (
    <TotalRows
      source={{
        invoice: { ...terms, total: totals.total, balance: totals.total },
        totals,
        seller: business,
        settlements: [],
        children: [],
      }}
    />
  );
}

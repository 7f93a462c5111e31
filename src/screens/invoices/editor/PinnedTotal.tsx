import { useTranslation } from 'react-i18next';
import { OptionalTouchable } from '../../../components/ui/OptionalTouchable';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../state/services';
import { useLiveTotals } from './useLiveTotals';

/** Keeps the total in view beside Save while the lines scroll. */
export function PinnedTotal() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const pricing = useLiveTotals();
  const label = t('documents.totals.total');
  const value = pricing
    ? formatMoney(pricing.totals.total, pricing.terms.currency)
    : t('invoices.editor.noTotal');
  return (
    <OptionalTouchable groupLabel={`${label} ${value}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </OptionalTouchable>
  );
}

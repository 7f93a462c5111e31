import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from '../../components/ui/Text';
import type { LineInput } from '../../domain/invoices/invoiceInput';
import { calculateLiveTotals } from '../../domain/invoices/liveTotals';
import { useFormatters } from '../../state/services';

interface LineAmountProps {
  line: LineInput;
  currency: string;
}

/** Quantity times unit price, at the end of a row. */
export function LineAmount({ line, currency }: LineAmountProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const pricing = calculateLiveTotals({ lines: [line], currency });
  return (
    <Amount variant="bodyStrong" align="right">
      {pricing
        ? formatMoney(pricing.totals.subtotal, currency)
        : t('invoices.editor.noTotal')}
    </Amount>
  );
}

const Amount = styled(Text)`
  flex-grow: 1;
`;

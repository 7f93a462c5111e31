import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { TaxRateTotal } from '../../../domain/reports/taxSummary';
import { getTaxRateLabel } from '../../../services/reports/taxRateLabel';
import { useFormatters } from '../../../state/services';
import { spacing } from '../../../theme/scales';
import { InsetPanel } from './InsetPanel';

interface TaxRateRowsProps {
  totals: TaxRateTotal[];
  currency: string;
}

export function TaxRateRows({ totals, currency }: TaxRateRowsProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (totals.length === 0) {
    return null;
  }
  return (
    <Panel>
      {totals.map(total => {
        const rate = getTaxRateLabel(total, formatters);
        const net = formatters.formatMoney(total.net, currency);
        return (
          <ValueRow
            key={rate}
            label={
              total.taxPct === null
                ? rate
                : t('reports.tax.rateOnNet', { rate, net })
            }
            value={formatters.formatMoney(total.tax, currency)}
            color="textSecondary"
          />
        );
      })}
    </Panel>
  );
}

const Panel = styled(InsetPanel)`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.md}px;
`;

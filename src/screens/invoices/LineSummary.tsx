import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { joinDetails } from '../../components/lists/joinDetails';
import { Text } from '../../components/ui/Text';
import type { LineInput } from '../../domain/invoices/invoiceInput';
import { useFormatters } from '../../state/services';
import { LineAmount } from './LineAmount';

interface LineSummaryProps {
  line: LineInput;
  currency: string;
  /** Limits the description. */
  numberOfLines?: number;
}

export function LineSummary({
  line,
  currency,
  numberOfLines,
}: LineSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitPrice } = useFormatters();
  const { description, quantity, unitPrice, taxPct } = line;
  return (
    <Column gap="none">
      <Text
        color={description ? 'text' : 'textMuted'}
        numberOfLines={numberOfLines}
      >
        {description || t('invoices.lines.noDescription')}
      </Text>
      <Figures canWrap>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t('invoices.lines.product', {
              quantity: formatNumber(quantity ?? 0),
              unitPrice: formatUnitPrice(unitPrice ?? '0', currency),
            }),
            taxPct &&
              t('invoices.lines.ownRate', { rate: formatNumber(taxPct) }),
          ])}
        </Text>
        <LineAmount line={line} currency={currency} />
      </Figures>
    </Column>
  );
}

const Figures = styled(Row)`
  row-gap: 0;
`;

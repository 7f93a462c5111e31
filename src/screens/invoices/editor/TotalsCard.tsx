import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MoneyField } from '../../../components/forms/MoneyField';
import { NumberField } from '../../../components/forms/NumberField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import type { Business } from '../../../domain/business';
import { MAX_DECIMALS } from '../../../domain/money/decimal';
import type { InvoiceValues } from './invoiceValues';
import { LiveTotalRows } from './LiveTotalRows';

interface TotalsCardProps {
  business: Business;
}

export function TotalsCard({ business }: TotalsCardProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<InvoiceValues>();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Card>
      <Row align="flex-start">
        <Column isFlexible>
          <NumberField
            control={control}
            name="taxPct"
            label={business.taxLabel ?? t('documents.tax')}
            placeholder="0"
            suffix="%"
            maxDecimals={MAX_DECIMALS.taxRate}
            isRate
          />
        </Column>
        <DiscountSlot>
          <MoneyField
            control={control}
            name="discount"
            label={t('documents.totals.discount')}
            placeholder="0"
            currency={currency}
          />
        </DiscountSlot>
      </Row>
      <LiveTotalRows business={business} />
    </Card>
  );
}

const DiscountSlot = styled.View`
  flex: 1.5;
`;

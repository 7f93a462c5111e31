import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { MoneyField } from '../../../components/forms/MoneyField';
import { NumberField } from '../../../components/forms/NumberField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { MAX_DECIMALS } from '../../../domain/money/decimal';
import { useTaxHint } from './useTaxHint';
import { type TaxValues, useTaxValues } from './useTaxValues';

interface TaxInputFieldsProps {
  hint?: string;
}

/** The tax typed as a rate or, while there is no rate, as an amount. */
export function TaxInputFields({ hint }: TaxInputFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<TaxValues>();
  const { currency, taxPct } = useTaxValues();
  const resultHint = useTaxHint();
  return (
    <FieldFrame hint={resultHint ?? hint ?? t('money.tax.hint')}>
      <Row align="flex-start">
        <Column isFlexible>
          <NumberField
            control={control}
            name="taxPct"
            label={t('money.tax.rate')}
            suffix="%"
            maxDecimals={MAX_DECIMALS.taxRate}
            isRate
          />
        </Column>
        {taxPct === null && (
          <Column isFlexible>
            <MoneyField
              control={control}
              name="taxAmount"
              label={t('money.tax.amount')}
              currency={currency}
              suffix={undefined}
            />
          </Column>
        )}
      </Row>
    </FieldFrame>
  );
}

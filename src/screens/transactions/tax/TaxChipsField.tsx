import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { TaxSubject } from '../../../domain/transactions/taxRateHistory';
import { useBusiness } from '../../../state/scope';
import { useFormatters } from '../../../state/services';
import { TaxInputFields } from './TaxInputFields';
import { type ItemLine, useDefaultTax } from './useDefaultTax';
import { useRecentTaxRates } from './useRecentTaxRates';
import { useTaxHint } from './useTaxHint';
import { type TaxValues, useTaxValues } from './useTaxValues';

const ZERO_RATE = '0';
const CUSTOM_CHOICE = 'custom';

interface TaxChipsFieldProps {
  subject: TaxSubject;
  itemLines: ItemLine[];
}

/** The recent tax rates as chips. Renders nothing in a business that has none. */
export function TaxChipsField({ subject, itemLines }: TaxChipsFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { taxLabel } = useBusiness(subject.businessId);
  const { control } = useFormContext<TaxValues>();
  const { field } = useController({ control, name: 'taxPct' });
  const { taxPct, taxAmount } = useTaxValues();
  const recentRates = useRecentTaxRates(subject.businessId);
  const resultHint = useTaxHint();
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  useDefaultTax(subject, itemLines);

  if (recentRates.length === 0) {
    return null;
  }
  const options = [
    { value: ZERO_RATE, label: t('common.none') },
    ...sortBy(recentRates, Number).map(rate => ({
      value: rate,
      label: t('money.tax.percent', { rate: formatNumber(rate) }),
    })),
    { value: CUSTOM_CHOICE, label: t('money.tax.custom') },
  ];
  const hasChip =
    taxPct === null
      ? taxAmount === null
      : options.some(({ value }) => value === taxPct);
  const isCustom = isCustomChosen || !hasChip;

  function handleChange(choice: string) {
    setIsCustomChosen(choice === CUSTOM_CHOICE);
    field.onChange(choice === CUSTOM_CHOICE ? null : choice);
  }

  return (
    <FieldFrame
      label={t('money.tax.included', { label: taxLabel ?? t('documents.tax') })}
      hint={isCustom ? undefined : resultHint}
    >
      <ChipGroup
        label={t('money.tax.rate')}
        options={options}
        value={isCustom ? CUSTOM_CHOICE : (taxPct ?? ZERO_RATE)}
        onChange={handleChange}
      />
      {isCustom && <TaxInputFields />}
    </FieldFrame>
  );
}

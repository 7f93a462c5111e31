import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MoneyField } from '../../../components/forms/MoneyField';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Chip } from '../../../components/ui/Chip';
import { MAX_DECIMALS } from '../../../domain/money/decimal';
import { LineAmount } from '../LineAmount';
import type { InvoiceValues } from './invoiceValues';
import { LineToolbar, type LineToolbarProps } from './LineToolbar';

interface LineFieldsProps extends LineToolbarProps {
  currency: string;
}

/** The inputs of the one open line. */
export function LineFields({ currency, ...toolbarProps }: LineFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<InvoiceValues>();
  const { index, lineCount } = toolbarProps;
  const name = `lines.${index}` as const;
  const line = useWatch({ control, name, compute: values => ({ ...values }) });
  const ownRate = useDisclosure(Boolean(line.taxPct));

  return (
    <Column
      role="group"
      aria-label={t('invoices.lines.numbered', { number: index + 1 })}
    >
      {(lineCount > 1 || Boolean(line.itemId)) && (
        <LineToolbar {...toolbarProps} />
      )}
      <TextField
        control={control}
        name={`${name}.description`}
        kind="multiline"
        label={t('documents.labels.description')}
        hint={line.itemId ? t('invoices.lines.stockHint') : undefined}
      />
      <Row align="flex-start">
        <Column isFlexible>
          <NumberField
            control={control}
            name={`${name}.quantity`}
            label={t('invoices.lines.quantity')}
            maxDecimals={MAX_DECIMALS.quantity}
          />
        </Column>
        <PriceSlot>
          <MoneyField
            control={control}
            name={`${name}.unitPrice`}
            label={t('documents.labels.unitPrice')}
            currency={currency}
            maxDecimals={MAX_DECIMALS.unitPrice}
            canBeNegative
          />
        </PriceSlot>
      </Row>
      {ownRate.isOpen && (
        <NumberField
          control={control}
          name={`${name}.taxPct`}
          label={t('invoices.lines.taxRate')}
          hint={t('invoices.lines.taxRateHint')}
          suffix="%"
          maxDecimals={MAX_DECIMALS.taxRate}
          autoFocus={!line.taxPct}
          isRate
        />
      )}
      <Row canWrap>
        {!ownRate.isOpen && (
          <Chip
            icon="percent-outline"
            label={t('invoices.lines.addTaxRate')}
            onPress={ownRate.open}
          />
        )}
        <LineAmount line={line} currency={currency} />
      </Row>
    </Column>
  );
}

const PriceSlot = styled.View`
  flex: 2;
`;

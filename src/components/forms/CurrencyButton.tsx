import { useFormContext, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DecimalText } from '../../domain/money/decimal';
import { useLastRates } from '../../state/settings';
import { sizes, spacing } from '../../theme/scales';
import { PickerSheet } from '../modals/PickerSheet';
import { useDisclosure } from '../modals/useDisclosure';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useCurrencyOptions } from './useCurrencyOptions';

interface CurrencyValues {
  currency: string;
  fxRateToBase: DecimalText | null;
}

interface CurrencyButtonProps {
  baseCurrency: string;
}

/** A compact currency picker that also fills in the last rate. Needs a `FormProvider`. */
export function CurrencyButton({ baseCurrency }: CurrencyButtonProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<CurrencyValues>();
  const { field } = useController({ control, name: 'currency' });
  const getLastRate = useLastRates();
  const options = useCurrencyOptions(baseCurrency);
  const sheet = useDisclosure();
  return (
    <>
      <Trigger
        aria-label={`${t('money.currency')}: ${field.value}`}
        onPress={sheet.open}
      >
        <Text variant="bodyStrong" color="textSecondary">
          {field.value}
        </Text>
        <Icon name="chevron-down" />
      </Trigger>
      <PickerSheet<string>
        title={t('money.currency')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={field.value}
        onSelect={currency => {
          if (currency !== field.value) {
            field.onChange(currency);
            setValue('fxRateToBase', getLastRate(currency, baseCurrency));
          }
        }}
      />
    </>
  );
}

const Trigger = styled(Touchable)`
  min-height: ${sizes.control}px;
  flex-direction: row;
  align-items: center;
  padding-right: ${spacing.sm}px;
`;

import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { PickerSheet } from '../modals/PickerSheet';
import { useDisclosure } from '../modals/useDisclosure';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { FieldProps } from './fieldProps';
import { useCurrencyOptions } from './useCurrencyOptions';

interface CurrencyButtonProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  baseCurrency: string;
  onSelect?: (currency: string) => void;
}

/** The compact currency picker inside an `AmountField`. */
export function CurrencyButton<Values extends FieldValues>({
  control,
  name,
  baseCurrency,
  onSelect,
}: CurrencyButtonProps<Values>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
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
            onSelect?.(currency);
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

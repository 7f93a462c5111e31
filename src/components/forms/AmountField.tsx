import { type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getCurrency } from '../../domain/money/currencies';
import { isArithmetic } from '../../domain/money/parseInput';
import { useFormatters } from '../../state/services';
import { InputBox } from '../ui/InputBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { OperatorKeys } from './OperatorKeys';
import { useNumberInput } from './useNumberInput';

const TRAILING_OPERATOR = /[+−×÷]$/;
const MAX_LARGE_TEXT_LENGTH = 8;

interface AmountFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  currency: string;
  /** Shown inside the field, after the digits. */
  currencyControl?: ReactNode;
  autoFocus?: boolean;
}

/** A form's main amount: large text, with arithmetic operator keys. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  currency,
  currencyControl,
  autoFocus,
}: AmountFieldProps<Values>) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  const inputRef = useRef<TextInput>(null);
  const input = useNumberInput({
    control,
    name,
    maxDecimals: getCurrency(currency).decimals,
  });
  const hasResult = input.value !== null && isArithmetic(input.text);

  function appendOperator(symbol: string) {
    if (input.text !== '') {
      input.changeText(input.text.replace(TRAILING_OPERATOR, '') + symbol);
    }
    inputRef.current?.focus();
  }

  return (
    <FieldFrame
      label={label}
      error={input.error}
      hint={
        hasResult
          ? t('money.result', {
              value: formatUnitPrice(String(input.value), currency),
            })
          : hint
      }
    >
      <InputBox
        ref={element => {
          inputRef.current = element;
          input.ref(element);
        }}
        aria-label={label}
        variant={
          input.text.length > MAX_LARGE_TEXT_LENGTH ? 'figure' : 'display'
        }
        style={inputStyle}
        value={input.text}
        onChangeText={input.changeText}
        isInvalid={input.error !== undefined}
        keyboardType="decimal-pad"
        placeholder="0"
        autoFocus={autoFocus}
        trailing={currencyControl}
      />
      <OperatorKeys onPress={appendOperator} />
    </FieldFrame>
  );
}

// The same height in both text sizes, so that the operator keys do not shift during input.
const inputStyle = { minHeight: 64, paddingTop: 0, paddingBottom: 0 };

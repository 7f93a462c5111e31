import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { spacing } from '../../theme/scales';
import { InputBox } from '../ui/InputBox';
import { Text } from '../ui/Text';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { type NumberInputOptions, useNumberInput } from './useNumberInput';

// The decimal keypads have no minus key.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface NumberFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, NumberInputOptions<Values> {
  prefix?: string;
  suffix?: string;
  placeholder?: string;
  autoFocus?: boolean;
  canBeNegative?: boolean;
  isLabelHidden?: boolean;
}

export function NumberField<Values extends FieldValues>({
  label,
  hint,
  prefix,
  suffix,
  placeholder,
  autoFocus,
  canBeNegative = false,
  isLabelHidden = false,
  ...options
}: NumberFieldProps<Values>) {
  const input = useNumberInput(options);
  const unsignedKeyboard = options.maxDecimals ? 'decimal-pad' : 'number-pad';
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={input.error}
    >
      <InputBox
        ref={input.ref}
        aria-label={label}
        value={input.text}
        onChangeText={input.changeText}
        isInvalid={input.error !== undefined}
        keyboardType={canBeNegative ? SIGNED_KEYBOARD : unsignedKeyboard}
        placeholder={placeholder}
        autoFocus={autoFocus}
        leading={
          prefix !== undefined && <Text color="textSecondary">{prefix}</Text>
        }
        trailing={
          suffix !== undefined && (
            <Suffix color="textSecondary">{suffix}</Suffix>
          )
        }
      />
    </FieldFrame>
  );
}

const Suffix = styled(Text)`
  flex-shrink: 0;
  margin-right: ${spacing.md}px;
`;

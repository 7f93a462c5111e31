import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { parseDecimalInput } from '../../domain/money/parseInput';
import { type NumberSyntax, toInputText } from '../../domain/money/parseNumber';
import { describeError } from '../../i18n/describeError';
import { useFormatters } from '../../state/services';
import type { FieldProps } from './fieldProps';

type NumberValue = string | number | null;

export interface NumberInputOptions<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  /** Omit it for an integer, which the form holds as a number instead of decimal text. */
  maxDecimals?: number;
  /** A saved value's fraction is padded to this length: `8.5` shows as `8.50`. */
  minDecimals?: number;
  isRate?: boolean;
}

function padFraction(value: NumberValue, minDecimals: number): string {
  return String(value ?? '').replace(
    /\.(\d+)$/,
    (_, fraction: string) => `.${fraction.padEnd(minDecimals, '0')}`,
  );
}

function readText(
  text: string,
  syntax: NumberSyntax,
  isInteger: boolean,
): { value: NumberValue; error?: string } {
  if (text.trim() === '') {
    return { value: null };
  }
  try {
    const value = parseDecimalInput(text, syntax);
    return { value: isInteger ? Number(value) : value };
  } catch (error) {
    return { value: null, error: describeError(error) };
  }
}

/** Keeps the typed text, and gives the form its exact value, or null while it has none. */
export function useNumberInput<Values extends FieldValues>({
  control,
  name,
  maxDecimals,
  minDecimals = 0,
  isRate,
}: NumberInputOptions<Values>) {
  const { decimalMark } = useFormatters();
  const syntax = { decimalMark, maxDecimals: maxDecimals ?? 0, isRate };
  const isInteger = maxDecimals === undefined;
  const [typed, setTyped] = useState<{ text: string; value: NumberValue }>();

  // A ref, because the form validates before the next render.
  const parseErrorRef = useRef<string>(undefined);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: value => value !== null || (parseErrorRef.current ?? true),
    },
  });
  const value: NumberValue = field.value ?? null;

  // The typed text is dropped when the form sets another value.
  const typedText = typed?.value === value ? typed.text : undefined;
  const text =
    typedText ?? toInputText(padFraction(value, minDecimals), decimalMark);

  function changeText(nextText: string) {
    const result = readText(nextText, syntax, isInteger);
    parseErrorRef.current = result.error;
    setTyped({ text: nextText, value: result.value });
    field.onChange(result.value);
  }

  // Another currency can make the same text valid, invalid or ambiguous.
  const rereadText = useEffectEvent(() => {
    if (typedText !== undefined) {
      changeText(typedText);
    }
  });
  useEffect(() => rereadText(), [maxDecimals]);

  return {
    text,
    value,
    changeText,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}

import { type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { InputBox } from '../ui/InputBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

const MULTILINE_STYLE = { textAlignVertical: 'top' } as const;

const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  // It grows instead of scrolling, so that the form keeps the cursor above the keyboard.
  multiline: { multiline: true, scrollEnabled: false, style: MULTILINE_STYLE },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  /** Chooses the keyboard. */
  kind?: keyof typeof INPUT_PRESETS;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        {...INPUT_PRESETS[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

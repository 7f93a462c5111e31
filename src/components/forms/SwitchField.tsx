import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';
import type { FieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      description={hint}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}

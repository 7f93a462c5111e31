import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** A form's values are its command's input, so `name` is also the path of its errors. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

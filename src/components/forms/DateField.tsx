import { type FieldValues, useController } from 'react-hook-form';
import type { IsoDate } from '../../domain/dates/isoDate';
import { DateTimeBox } from './DateTimeBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface DateFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  isClearable?: boolean;
  onSelect?: (date: IsoDate, previousDate: IsoDate | null) => void;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isClearable = false,
  onSelect,
}: DateFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const value: IsoDate | null = field.value ?? null;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeBox
        mode="date"
        label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChange={date => {
          field.onChange(date);
          onSelect?.(date, value);
        }}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
    </FieldFrame>
  );
}

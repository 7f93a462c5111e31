import { type FieldValues, useController } from 'react-hook-form';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Value,
> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  variant?: 'segments' | 'chips';
  isLabelHidden?: boolean;
  /** Called when the owner chooses another option. */
  onSelect?: (value: Value) => void;
}

/** A few options that are all in view. */
export function ChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
  variant = 'segments',
  isLabelHidden = false,
  onSelect,
}: ChoiceFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const Choices =
    variant === 'chips' ? ChipGroup<Value> : SegmentedControl<Value>;
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Choices
        label={label}
        options={options}
        value={field.value}
        onChange={value => {
          if (value !== field.value) {
            field.onChange(value);
            onSelect?.(value);
          }
        }}
      />
    </FieldFrame>
  );
}

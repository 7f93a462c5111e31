import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../modals/PickerSheet';
import { Sheet } from '../modals/Sheet';
import { withErrorToast } from '../modals/toast';
import { useDisclosure } from '../modals/useDisclosure';
import type { Option } from '../ui/option';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { NameForm } from './NameForm';
import { SelectBox } from './SelectBox';

export interface SelectControl<Value> {
  value: Value | null;
  select: (value: Value) => void;
  openPicker: () => void;
}

export interface SelectFieldProps<
  Values extends FieldValues,
  Value = string,
> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  placeholder?: string;
  isClearable?: boolean;
  isDisabled?: boolean;
  /** For options that are read on demand. */
  onOpen?: () => void;
  /** True while `options` is incomplete. */
  isLoading?: boolean;
  /** Called when the owner chooses another option. */
  onSelect?: (value: Value) => void;
  /** Enables inline creation of an option. `createOption` returns its value. */
  creation?: { label: string; createOption: (name: string) => Promise<Value> };
  /** Replaces the box that opens the picker. */
  renderControl?: (control: SelectControl<Value>) => ReactNode;
}

export function SelectField<Values extends FieldValues, Value = string>({
  control,
  name,
  label,
  hint,
  options,
  placeholder,
  isClearable = false,
  isDisabled,
  onOpen,
  isLoading,
  onSelect,
  creation,
  renderControl,
}: SelectFieldProps<Values, Value>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();
  const nameSheet = useDisclosure();
  const selected = options.find(option => option.value === field.value);

  function openPicker() {
    onOpen?.();
    picker.open();
  }

  function select(value: Value) {
    if (value !== field.value) {
      field.onChange(value);
      onSelect?.(value);
    }
  }

  async function createAndSelect(optionName: string) {
    if (creation) {
      select(await creation.createOption(optionName));
      nameSheet.close();
    }
  }

  const handleCreatePress = withErrorToast(async (typedName: string) =>
    typedName ? createAndSelect(typedName) : nameSheet.open(),
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      action={
        creation && {
          icon: 'plus-circle-outline',
          label: creation.label,
          onPress: nameSheet.open,
        }
      }
    >
      {renderControl?.({
        value: field.value,
        select,
        openPicker,
      }) ?? (
        <SelectBox
          label={label}
          valueText={selected?.label}
          placeholder={
            placeholder ?? t(isClearable ? 'common.none' : 'common.choose')
          }
          icon={selected?.icon}
          iconColor={selected?.color}
          isInvalid={fieldState.invalid}
          isDisabled={isDisabled}
          onPress={openPicker}
          onClear={isClearable ? () => field.onChange(null) : undefined}
        />
      )}
      <PickerSheet<Value>
        title={label}
        isOpen={picker.isOpen}
        onClose={picker.close}
        options={options}
        isLoading={isLoading}
        value={field.value}
        onSelect={select}
        createAction={
          creation && { label: creation.label, onPress: handleCreatePress }
        }
      />
      {creation && (
        <Sheet
          title={creation.label}
          isOpen={nameSheet.isOpen}
          onClose={nameSheet.close}
        >
          <NameForm onSubmit={createAndSelect} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../ui/option';
import { OptionRow, type OptionRowProps } from './OptionRow';
import {
  type CreateOptionAction,
  SearchableOptions,
} from './SearchableOptions';
import { Sheet } from './Sheet';
import { SheetFrame } from './SheetFrame';
import type { DisclosureProps } from './SheetSurface';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface PickerSheetProps<Value>
  extends
    DisclosureProps,
    Pick<OptionRowProps<Value>, 'onSelect' | 'describeOption'> {
  title: string;
  options: readonly Option<Value>[];
  /** True while `options` is incomplete. */
  isLoading?: boolean;
  value?: Value;
  createAction?: CreateOptionAction;
  /** A row after the options that takes no search text, unlike `createAction`. */
  footer?: ReactElement;
}

export function PickerSheet<Value>({
  options,
  isLoading = false,
  isOpen,
  value,
  onSelect,
  describeOption,
  createAction,
  footer,
  ...sheetProps
}: PickerSheetProps<Value>) {
  const { title, onClose } = sheetProps;
  // Without `createAction`, the sheet's height depends on the number of options.
  const isSheetOpen = isOpen && (!isLoading || createAction !== undefined);

  function handleSelect(selectedValue: Value) {
    onClose();
    onSelect(selectedValue);
  }

  function renderOption(option: Option<Value>) {
    return (
      <OptionRow
        key={String(option.value)}
        option={option}
        isSelected={option.value === value}
        onSelect={handleSelect}
        describeOption={describeOption}
      />
    );
  }

  const isShortList =
    options.length > 0 && options.length <= MAX_OPTIONS_WITHOUT_SEARCH;
  if (isShortList && !createAction) {
    return (
      <Sheet isOpen={isSheetOpen} {...sheetProps}>
        <View>
          {options.map(renderOption)}
          {footer}
        </View>
      </Sheet>
    );
  }
  return (
    <SheetFrame isTall isOpen={isSheetOpen} {...sheetProps}>
      <SearchableOptions
        title={title}
        options={options}
        isLoading={isLoading}
        renderOption={renderOption}
        createAction={createAction}
        footer={footer}
        onClose={onClose}
      />
    </SheetFrame>
  );
}

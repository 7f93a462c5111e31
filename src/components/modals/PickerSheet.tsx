import { View } from 'react-native';
import { MenuRow } from '../lists/MenuRow';
import type { Option } from '../ui/option';
import {
  type CreateOptionAction,
  SearchableOptions,
} from './SearchableOptions';
import { Sheet } from './Sheet';
import { SheetFrame } from './SheetFrame';
import type { DisclosureProps } from './SheetSurface';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface PickerSheetProps<Value> extends DisclosureProps {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  createAction?: CreateOptionAction;
}

export function PickerSheet<Value>({
  options,
  value,
  onSelect,
  createAction,
  ...sheetProps
}: PickerSheetProps<Value>) {
  const { title, onClose } = sheetProps;

  function renderOption(option: Option<Value>) {
    return (
      <MenuRow
        key={String(option.value)}
        {...option}
        isSelected={option.value === value}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  const isShortList =
    options.length > 0 && options.length <= MAX_OPTIONS_WITHOUT_SEARCH;
  if (isShortList && !createAction) {
    return (
      <Sheet {...sheetProps}>
        <View>{options.map(renderOption)}</View>
      </Sheet>
    );
  }
  return (
    <SheetFrame isTall {...sheetProps}>
      <SearchableOptions
        title={title}
        options={options}
        renderOption={renderOption}
        createAction={createAction}
        onClose={onClose}
      />
    </SheetFrame>
  );
}

import { memo } from 'react';
import { MenuRow } from '../lists/MenuRow';
import type { Option } from '../ui/option';

export interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
  /** Replaces the option's description, with text that is too slow to build for every option. */
  describeOption?: (value: Value) => string | undefined;
}

function UnmemoizedOptionRow<Value>({
  option,
  isSelected,
  onSelect,
  describeOption,
}: OptionRowProps<Value>) {
  return (
    <MenuRow
      {...option}
      description={describeOption?.(option.value) ?? option.description}
      isSelected={isSelected}
      onPress={() => onSelect(option.value)}
    />
  );
}

// The assertion restores the type parameter, which `memo` drops.
export const OptionRow = memo(
  UnmemoizedOptionRow,
) as typeof UnmemoizedOptionRow;

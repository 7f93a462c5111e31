import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { Chip } from './Chip';
import type { ChoiceProps } from './option';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Keeps one line that scrolls under the gutters, instead of wrapping. */
  isScrollable?: boolean;
  /** Further chips, after the options. */
  children?: ReactNode;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  children,
}: ChipGroupProps<Value>) {
  const group = (
    <Group role="radiogroup" aria-label={label} $isScrollable={isScrollable}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          iconColor={option.color}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Group>
  );
  if (!isScrollable) {
    return group;
  }
  return (
    <Scroller
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {group}
    </Scroller>
  );
}

const Group = styled.View<{ $isScrollable: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $isScrollable }) => ($isScrollable ? 'nowrap' : 'wrap')};
  column-gap: ${spacing.sm}px;
  padding: 0 ${({ $isScrollable }) => ($isScrollable ? sizes.gutter : 0)}px;
`;

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  margin: 0 -${sizes.gutter}px;
`;

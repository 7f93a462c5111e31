import styled from 'styled-components/native';
import { radii, sizes, spacing } from '../../theme/scales';
import { resolveColor, type ThemeColor } from '../../theme/theme';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            $fill={isSelected ? (option.color ?? 'positive') : 'transparent'}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={isSelected ? 'onFill' : 'text'}
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.control}px;
  background-color: ${({ theme }) => theme.tones.neutral.soft};
`;

const Segment = styled(Touchable)<{ $fill: ThemeColor }>`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radii.control}px;
  background-color: ${({ theme, $fill }) => resolveColor(theme, $fill)};
`;

import styled from 'styled-components/native';
import { radii, sizes, spacing } from '../../theme/scales';
import type { ThemeColor } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PILL_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ThemeColor;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  iconColor,
}: ChipProps) {
  return (
    <TouchArea
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
    >
      <Pill $isSelected={isSelected}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            color={isSelected ? 'onFill' : iconColor}
          />
        )}
        <Text
          variant="label"
          color={isSelected ? 'onFill' : 'text'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Pill>
    </TouchArea>
  );
}

const TouchArea = styled(Touchable)`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  max-width: 100%;
  justify-content: center;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  min-height: ${PILL_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.tones.positive.text : theme.tones.neutral.soft};
`;

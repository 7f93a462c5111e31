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
  /** Shares its row with the other chips, with less padding of its own. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  iconColor,
  isStretched = false,
}: ChipProps) {
  return (
    <TouchArea
      $isStretched={isStretched}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
    >
      <Pill $isSelected={isSelected} $isStretched={isStretched}>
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

const TouchArea = styled(Touchable)<{ $isStretched: boolean }>`
  flex-grow: ${({ $isStretched }) => ($isStretched ? 1 : 0)};
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  max-width: 100%;
  justify-content: center;
`;

const Pill = styled.View<{ $isSelected: boolean; $isStretched: boolean }>`
  min-height: ${PILL_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: 0 ${({ $isStretched }) => ($isStretched ? spacing.xs : spacing.md)}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.tones.positive.text : theme.tones.neutral.soft};
`;

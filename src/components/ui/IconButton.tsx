import styled from 'styled-components/native';
import { radii, sizes } from '../../theme/scales';
import type { ThemeColor } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

interface IconButtonProps extends IconAction {
  color?: ThemeColor;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Container
      $isFilled={isFilled}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $isFilled: boolean }>`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.control}px;
  background-color: ${({ theme, $isFilled }) =>
    $isFilled ? theme.tones.neutral.soft : 'transparent'};
`;

import styled from 'styled-components/native';
import { radii } from '../../theme/scales';
import { resolveColor, type ThemeColor } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

const ICON_RATIO = 0.55;
const BACKGROUND_ALPHA_HEX = '22';

interface IconCircleProps {
  icon: IconName;
  color?: ThemeColor;
  size?: number;
}

export function IconCircle({
  icon,
  color = 'positive',
  size = 40,
}: IconCircleProps) {
  return (
    <Circle $color={color} $size={size}>
      <Icon name={icon} color={color} size={Math.round(size * ICON_RATIO)} />
    </Circle>
  );
}

const Circle = styled.View<{ $color: ThemeColor; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $color }) =>
    resolveColor(theme, $color) + BACKGROUND_ALPHA_HEX};
`;

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { LOGO_PATH, LOGO_VIEW_BOX } from '../../assets/logo';
import { resolveColor, type ThemeColor } from '../../theme/theme';

interface LogoMarkProps {
  size: number;
  color?: ThemeColor;
}

export function LogoMark({ size, color = 'positive' }: LogoMarkProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX}>
        <Path d={LOGO_PATH} fill={resolveColor(theme, color)} />
      </Svg>
    </View>
  );
}

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { resolveColor, type ThemeColor } from '../../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(theme, color)}
    />
  );
});

import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/scales';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'soft' | 'plain';
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'positive',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { text, soft, onSoft } = theme.tones[tone];
  const { background, foreground } = {
    filled: { background: text, foreground: theme.colors.onFill },
    soft: { background: soft, foreground: onSoft },
    plain: { background: 'transparent', foreground: text },
  }[variant];

  return (
    <Container
      $background={background}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={style}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $background: string }>`
  min-height: ${sizes.control}px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radii.control}px;
  background-color: ${({ $background }) => $background};
`;

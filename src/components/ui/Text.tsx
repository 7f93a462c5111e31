import { memo } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import { resolveColor, type ThemeColor } from '../../theme/theme';
import { type TextVariant, typography } from '../../theme/typography';

type TextAlign = 'auto' | 'center' | 'right';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: TextAlign;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align = 'auto',
  ...textProps
}: TextProps) {
  return (
    <StyledText
      $variant={variant}
      $color={color}
      $align={align}
      maxFontSizeMultiplier={typography[variant].maxScale}
      {...textProps}
    />
  );
});

const StyledText = styled.Text<{
  $variant: TextVariant;
  $color: ThemeColor;
  $align: TextAlign;
}>`
  flex-shrink: 1;
  color: ${({ theme, $color }) => resolveColor(theme, $color)};
  font-family: ${({ $variant }) => typography[$variant].font};
  font-size: ${({ $variant }) => typography[$variant].size}px;
  line-height: ${({ $variant }) => typography[$variant].lineHeight}px;
  text-align: ${({ $align }) => $align};
`;

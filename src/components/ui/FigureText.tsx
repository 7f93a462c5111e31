import { useState } from 'react';
import { PixelRatio } from 'react-native';
import styled from 'styled-components/native';
import { typography } from '../../theme/typography';
import { Text, type TextProps } from './Text';

// The width of a bold Roboto digit, as a fraction of the font size.
const CHARACTER_WIDTH = 0.58;
const MIN_FONT_SIZE = 11;

interface FigureTextProps extends TextProps {
  children: string;
}

/** Fills its parent's width, and shrinks a long figure instead of cutting off digits. */
export function FigureText({ variant = 'figure', ...props }: FigureTextProps) {
  const [width, setWidth] = useState(Infinity);
  const { size, maxScale } = typography[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), maxScale);
  const fittingSize = width / (props.children.length * CHARACTER_WIDTH);
  const fontSize = Math.min(
    size,
    Math.max(MIN_FONT_SIZE, Math.floor(fittingSize)) / fontScale,
  );

  return (
    <FullWidthText
      variant={variant}
      style={{ fontSize }}
      // A screen that is out of view reports a width of zero.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      {...props}
    />
  );
}

const FullWidthText = styled(Text)`
  align-self: stretch;
`;

import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { sizes } from '../../theme/scales';
import type { ThemeColor } from '../../theme/theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { FigureText } from './FigureText';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';
import { ValueRow } from './ValueRow';

// The window width that one character needs to stay readable, margins included.
const WIDTH_PER_CHARACTER = 9.5;

export interface LabeledFigure {
  label: string;
  value: string;
  color?: ThemeColor;
  onPress?: () => void;
}

interface FigureStripProps {
  figures: LabeledFigure[];
}

/** Two or three labeled figures side by side, or one below the other when they are long. */
export function FigureStrip({ figures }: FigureStripProps) {
  const { width } = useWindowDimensions();
  const maxLength = width / WIDTH_PER_CHARACTER / figures.length;
  if (figures.some(({ value }) => value.length > maxLength)) {
    return (
      <Column gap="xs">
        {figures.map(figure => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </Column>
    );
  }
  return (
    <Row align="flex-end">
      {figures.map(({ label, value, color, onPress }) => (
        <Cell key={label} groupLabel={`${label} ${value}`} onPress={onPress}>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
          <FigureText variant="heading" color={color} align="center">
            {value}
          </FigureText>
        </Cell>
      ))}
    </Row>
  );
}

const Cell = styled(OptionalTouchable)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

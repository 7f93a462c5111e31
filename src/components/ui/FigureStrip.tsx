import styled from 'styled-components/native';
import { sizes } from '../../theme/scales';
import type { ThemeColor } from '../../theme/theme';
import { Row } from '../layout/Row';
import { FigureText } from './FigureText';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';

export interface LabeledFigure {
  label: string;
  value: string;
  color?: ThemeColor;
  onPress?: () => void;
}

interface FigureStripProps {
  figures: LabeledFigure[];
}

/** Two or three labeled figures side by side. */
export function FigureStrip({ figures }: FigureStripProps) {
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

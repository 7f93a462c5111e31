import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import type { LabeledFigure } from './FigureStrip';
import { Icon } from './Icon';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';

interface ValueRowProps extends LabeledFigure {
  isTotal?: boolean;
}

/** A label with its value at the end of the line, or below it when both are long. */
export function ValueRow({
  label,
  value,
  color,
  onPress,
  isTotal = false,
}: ValueRowProps) {
  return (
    <Container
      $isPressable={onPress !== undefined}
      groupLabel={`${label} ${value}`}
      onPress={onPress}
    >
      <Texts>
        <Label
          variant={isTotal ? 'heading' : 'body'}
          color={isTotal ? 'text' : 'textSecondary'}
        >
          {label}
        </Label>
        <Value
          variant={isTotal ? 'heading' : 'bodyStrong'}
          color={color}
          align="right"
        >
          {value}
        </Value>
      </Texts>
      {onPress && <Icon name="chevron-right" size={20} color="textMuted" />}
    </Container>
  );
}

const Container = styled(OptionalTouchable)<{ $isPressable: boolean }>`
  min-height: ${({ $isPressable }) => ($isPressable ? sizes.touchTarget : 0)}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${({ $isPressable }) => ($isPressable ? spacing.xs : 0)}px 0;
`;

const Texts = styled.View`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.md}px;
`;

// The limit breaks a word that is wider than the row.
const Label = styled(Text)`
  max-width: 100%;
`;

const Value = styled(Label)`
  flex-grow: 1;
`;

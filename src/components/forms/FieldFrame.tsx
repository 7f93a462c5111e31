import { type PropsWithChildren, useContext } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import { RevealInputContext } from '../layout/revealInputContext';
import { Row } from '../layout/Row';
import { type IconAction, IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface FieldFrameProps extends PropsWithChildren {
  /** Omit it where the surrounding row names the field. */
  label?: string;
  hint?: string;
  error?: string;
  /** A small button at the end of the label. */
  action?: IconAction;
}

export function FieldFrame({
  label,
  hint,
  error,
  action,
  children,
}: FieldFrameProps) {
  const revealFocusedInput = useContext(RevealInputContext);
  return (
    <Column gap="xs">
      {label !== undefined && (
        <LabelRow>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          {action && (
            <ActionSlot>
              <IconButton color="positive" {...action} />
            </ActionSlot>
          )}
        </LabelRow>
      )}
      {children}
      {error !== undefined && (
        <Text
          variant="caption"
          color="negative"
          role="alert"
          onLayout={revealFocusedInput}
        >
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const LabelRow = styled(Row)`
  justify-content: space-between;
`;

// The button's touch target overlaps the gaps around the label.
const ActionSlot = styled.View`
  margin: -${spacing.sm}px -${spacing.sm}px -${spacing.xs}px 0;
`;

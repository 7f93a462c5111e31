import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

// In a shorter window the full size would put the buttons under a floating add button.
const COMPACT_WINDOW_HEIGHT = 640;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Describes the next action. `children` are its buttons. */
  message: string;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Container gap="lg" $isCompact={isCompact}>
      <IconCircle icon={icon} color={tone} size={isCompact ? 56 : 72} />
      <Column gap="xs">
        <Text variant="figure" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Column)<{ $isCompact: boolean }>`
  align-items: center;
  padding: ${({ $isCompact }) => ($isCompact ? spacing.lg : spacing.xxxl)}px
    ${spacing.lg}px;
`;

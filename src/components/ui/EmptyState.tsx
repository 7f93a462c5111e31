import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Says what to do next. The buttons for it are the children. */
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
  return (
    <Container gap="lg">
      <IconCircle icon={icon} color={tone} size={72} />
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

const Container = styled(Column)`
  align-items: center;
  padding: ${spacing.xxxl}px ${spacing.lg}px;
`;

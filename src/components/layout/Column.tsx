import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { spacing, type SpacingName } from '../../theme/scales';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  isFlexible = false,
  ...props
}: ColumnProps) {
  return <Container $gap={gap} $isFlexible={isFlexible} {...props} />;
}

const Container = styled.View<{ $gap: SpacingName; $isFlexible: boolean }>`
  max-width: 100%;
  gap: ${({ $gap }) => spacing[$gap]}px;
  ${({ $isFlexible }) => $isFlexible && 'flex: 1;'}
`;

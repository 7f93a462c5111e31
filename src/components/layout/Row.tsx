import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { spacing, type SpacingName } from '../../theme/scales';

type Alignment = 'center' | 'flex-start' | 'flex-end' | 'stretch';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: Alignment;
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap = false,
  ...props
}: RowProps) {
  return <Container $gap={gap} $align={align} $canWrap={canWrap} {...props} />;
}

const Container = styled.View<{
  $gap: SpacingName;
  $align: Alignment;
  $canWrap: boolean;
}>`
  max-width: 100%;
  flex-direction: row;
  flex-wrap: ${({ $canWrap }) => ($canWrap ? 'wrap' : 'nowrap')};
  align-items: ${({ $align }) => $align};
  gap: ${({ $gap }) => spacing[$gap]}px;
`;

import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { getColor } from '../../theme/theme';
import { GradientBackdrop } from './GradientBackdrop';

/** A view on the diagonal green gradient. Text on it takes the `onHeader` color. */
export function GradientPanel({ children, ...props }: ViewProps) {
  return (
    <Container {...props}>
      <GradientBackdrop />
      {children}
    </Container>
  );
}

const Container = styled.View`
  background-color: ${getColor('headerEnd')};
`;

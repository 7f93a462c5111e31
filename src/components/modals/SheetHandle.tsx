import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';

export function SheetHandle() {
  return <Bar />;
}

const Bar = styled.View`
  align-self: center;
  width: ${spacing.xxxl}px;
  height: ${spacing.xs}px;
  margin: ${spacing.sm}px 0 ${spacing.xs}px;
  border-radius: ${radii.round}px;
  background-color: ${getColor('inputBorder')};
`;

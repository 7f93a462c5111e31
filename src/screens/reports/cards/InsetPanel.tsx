import styled from 'styled-components/native';
import { radii, spacing } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';

/** Separates pressable rows from the rest of their card. */
export const InsetPanel = styled.View`
  padding: ${spacing.xs}px ${spacing.sm}px ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.control}px;
  background-color: ${getColor('inset')};
`;

import styled from 'styled-components/native';
import { radii, spacing } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';

/** Sets pressable rows apart from the rest of their card. */
export const InsetPanel = styled.View`
  padding: 0 ${spacing.sm}px 0 ${spacing.md}px;
  border-radius: ${radii.control}px;
  background-color: ${getColor('inset')};
`;

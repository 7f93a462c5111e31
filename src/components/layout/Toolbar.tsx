import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';

/** Controls between a screen's header and its list. */
export const Toolbar = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${sizes.gutter}px ${spacing.xs}px;
`;

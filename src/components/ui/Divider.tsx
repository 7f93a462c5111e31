import styled from 'styled-components/native';
import { getColor } from '../../theme/theme';

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('border')};
`;

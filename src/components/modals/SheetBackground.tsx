import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import styled from 'styled-components/native';
import { radii } from '../../theme/scales';
import { getColor } from '../../theme/theme';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <Surface style={style} />;
}

const Surface = styled.View`
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${getColor('card')};
`;

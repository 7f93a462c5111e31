import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <Surface style={style}>
      <DragHandle />
    </Surface>
  );
}

const Surface = styled.View`
  align-items: center;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${getColor('card')};
`;

const DragHandle = styled.View`
  width: ${spacing.xxxl}px;
  height: ${spacing.xs}px;
  margin-top: ${spacing.sm}px;
  border-radius: ${radii.round}px;
  background-color: ${getColor('inputBorder')};
`;

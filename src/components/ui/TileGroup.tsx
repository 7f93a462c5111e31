import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { radii, sizes } from '../../theme/scales';
import { Row } from '../layout/Row';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

interface TileGroupProps<Value> extends ChoiceProps<Value> {
  renderTile: (value: Value, isSelected: boolean) => ReactNode;
}

/** A grid of round radio buttons without text, for colors and icons. */
export function TileGroup<Value>({
  label,
  options,
  value,
  onChange,
  renderTile,
}: TileGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" canWrap>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tile
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            {renderTile(option.value, isSelected)}
          </Tile>
        );
      })}
    </Row>
  );
}

const Tile = styled(Touchable)<{ $isSelected: boolean }>`
  width: ${sizes.control}px;
  height: ${sizes.control}px;
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-radius: ${radii.round}px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.text : 'transparent')};
`;

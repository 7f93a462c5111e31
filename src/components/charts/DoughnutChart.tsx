import { memo, useState } from 'react';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import { VictoryPie } from 'victory-native';
import type { MinorUnits } from '../../domain/money/money';
import {
  type DoughnutSlice,
  findSliceIndex,
} from '../../services/charts/doughnutLayout';
import { useFormatters } from '../../state/services';
import { spacing } from '../../theme/scales';
import { FigureText } from '../ui/FigureText';
import { Text } from '../ui/Text';
import { TapSurface } from './TapSurface';

const SIZE = 204;
const INNER_RADIUS = 70;
const SLICE_GAP_DEGREES = 1.5;
const DIMMED_ALPHA_HEX = '44';

interface DoughnutChartProps {
  /** Names `total`, and starts the text alternative. */
  label: string;
  total: MinorUnits;
  currency: string;
  /** Memoize it: each new array redraws the chart. */
  slices: DoughnutSlice[];
}

/** The center shows the total, or the exact amount of the slice that was tapped. */
export const DoughnutChart = memo(function DoughnutChart({
  label,
  total,
  currency,
  slices,
}: DoughnutChartProps) {
  const { formatMoney } = useFormatters();
  const [tappedSlice, setTappedSlice] = useState<DoughnutSlice>();
  // The selection is cleared when `slices` changes.
  const selected = slices.find(slice => slice === tappedSlice);
  const descriptions = slices.map(
    slice => `${slice.label} ${formatMoney(slice.amount, currency)}`,
  );

  function handleTap(x: number, y: number) {
    const [offsetX, offsetY] = [x - SIZE / 2, y - SIZE / 2];
    const isInCenter = Math.hypot(offsetX, offsetY) < INNER_RADIUS - spacing.md;
    const slice = slices[findSliceIndex(slices, offsetX, offsetY)];
    setTappedSlice(isInCenter || slice === selected ? undefined : slice);
  }

  return (
    <Surface
      description={`${label}: ${descriptions.join(', ')}`}
      onTap={handleTap}
    >
      <Ring aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          <VictoryPie
            standalone={false}
            width={SIZE}
            height={SIZE}
            padding={0}
            innerRadius={INNER_RADIUS}
            padAngle={SLICE_GAP_DEGREES}
            cornerRadius={spacing.xs}
            labels={() => null}
            data={slices.map(({ amount }, index) => ({ x: index, y: amount }))}
            colorScale={slices.map(slice =>
              selected && slice !== selected
                ? slice.color + DIMMED_ALPHA_HEX
                : slice.color,
            )}
          />
        </Svg>
      </Ring>
      <Center>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}
        >
          {selected?.label ?? label}
        </Text>
        <FigureText align="center">
          {formatMoney(selected?.amount ?? total, currency)}
        </FigureText>
      </Center>
    </Surface>
  );
});

const Surface = styled(TapSurface)`
  width: ${SIZE}px;
  height: ${SIZE}px;
  align-self: center;
  align-items: center;
  justify-content: center;
`;

const Ring = styled.View`
  position: absolute;
  pointer-events: none;
`;

const Center = styled.View`
  width: ${2 * (INNER_RADIUS - spacing.sm)}px;
`;

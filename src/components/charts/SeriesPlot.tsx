import { memo } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { VictoryBar, VictoryLine } from 'victory-native';
import type { ChartData } from '../../services/charts/chartData';
import {
  CHART_PADDING,
  type ChartLayout,
} from '../../services/charts/chartLayout';

const MAX_BAR_RADIUS = 4;
const LINE_WIDTH = 2;
const MARKER_RADIUS = 3;
const MAX_MARKED_POINT_COUNT = 13;

interface SeriesPlotProps {
  chart: ChartData;
  layout: ChartLayout;
}

/** Victory renders slowly, so it draws only the marks, and only when they change. */
export const SeriesPlot = memo(function SeriesPlot({
  chart,
  layout,
}: SeriesPlotProps) {
  const { colors, tones } = useTheme();
  const { width, height, barWidth, slotWidth, getX, getY } = layout;
  const bars = chart.series.filter(({ kind }) => kind === 'bar');
  const lines = chart.series.filter(({ kind }) => kind === 'line');
  const x: [number, number] = [-0.5, layout.pointCount - 0.5];
  const y: [number, number] = [layout.minValue, layout.maxValue];
  const frame = {
    width,
    height,
    domain: { x, y },
    padding: CHART_PADDING,
    standalone: false,
    groupComponent: <G />,
  };

  return (
    <Svg width={width} height={height}>
      {layout.ticks.map(tick => (
        <Line
          key={tick}
          x1={CHART_PADDING.left}
          x2={width - CHART_PADDING.right}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={tick === 0 ? colors.inputBorder : colors.border}
          strokeDasharray={tick === 0 ? undefined : '3 4'}
        />
      ))}
      {bars.map(({ label, tone, values }, barIndex) => (
        <VictoryBar
          key={label}
          {...frame}
          data={values
            .map((value, index) => ({
              x: index + layout.getBarOffset(barIndex) / slotWidth,
              y: value,
              y0: 0,
            }))
            .filter(datum => datum.y !== 0)}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(MAX_BAR_RADIUS, barWidth / 2) }}
          style={{ data: { fill: tones[tone].vivid } }}
        />
      ))}
      {lines.map(({ label, tone, values }) => (
        <G key={label}>
          <VictoryLine
            {...frame}
            data={values.map((value, index) => ({ x: index, y: value }))}
            style={{
              data: {
                stroke: tones[tone].text,
                strokeWidth: LINE_WIDTH,
                strokeLinejoin: 'round',
              },
            }}
          />
          {values.length <= MAX_MARKED_POINT_COUNT &&
            values.map((value, index) => (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(value)}
                r={MARKER_RADIUS}
                fill={tones[tone].text}
                stroke={colors.card}
              />
            ))}
        </G>
      ))}
    </Svg>
  );
});

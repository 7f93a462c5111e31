import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { MinorUnits } from '../../domain/money/money';
import type { ChartData, ChartPoint } from './chartData';

/** The space for axis labels around the plot. */
export const CHART_PADDING = { top: 8, right: 4, bottom: 22, left: 40 };

const MAX_TICK_INTERVAL_COUNT = 5;
const TICK_STEP_FACTORS = [1, 2, 5];
export const AXIS_CHARACTER_WIDTH = 6.5;
const AXIS_LABEL_GAP = 10;
const ALWAYS_LABELED_POINT_COUNT = 7;
const BAR_GROUP_RATIO = 0.76;
const MIN_BAR_WIDTH = 1;
const MAX_BAR_WIDTH = 28;

/** Round values that enclose zero and all of `values`. */
export function listAxisTicks(values: MinorUnits[]): MinorUnits[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  const minStep = Math.max(1, (maximum - minimum) / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = TICK_STEP_FACTORS.find(
    candidate => candidate * magnitude >= minStep,
  );
  const step = (factor ?? 10) * magnitude;
  return range(Math.floor(minimum / step), Math.ceil(maximum / step) + 1).map(
    index => index * step,
  );
}

/** Labels as many points as fit. A few points are all labeled, and shortened instead. */
function layOutAxisLabels(points: ChartPoint[], slotWidth: number) {
  const labels = points.map(({ axisLabel }, pointIndex) => ({
    text: axisLabel,
    pointIndex,
  }));
  if (points.length <= ALWAYS_LABELED_POINT_COUNT) {
    return { axisLabels: labels, labelWidth: slotWidth };
  }
  const maxLength = Math.max(...labels.map(({ text }) => text.length));
  const labelWidth = maxLength * AXIS_CHARACTER_WIDTH + AXIS_LABEL_GAP;
  const step = Math.ceil(labelWidth / slotWidth);
  const axisLabels = labels.filter(({ pointIndex }) => {
    const widthAfter = (points.length - pointIndex - 0.5) * slotWidth;
    return (
      pointIndex % step === 0 && widthAfter + AXIS_LABEL_GAP >= labelWidth / 2
    );
  });
  return { axisLabels, labelWidth };
}

export function getChartLayout(
  chart: ChartData,
  width: number,
  height: number,
) {
  const { top, right, bottom, left } = CHART_PADDING;
  const plotHeight = height - top - bottom;
  const pointCount = Math.max(1, chart.points.length);
  const slotWidth = (width - left - right) / pointCount;

  const ticks = listAxisTicks(chart.series.flatMap(({ values }) => values));
  const minValue = Math.min(...ticks);
  const maxValue = Math.max(minValue + 1, ...ticks);

  const barCount = chart.series.filter(({ kind }) => kind === 'bar').length;
  const barWidth = clamp(
    (slotWidth * BAR_GROUP_RATIO) / barCount,
    MIN_BAR_WIDTH,
    MAX_BAR_WIDTH,
  );

  const getX = (pointIndex: number) => left + (pointIndex + 0.5) * slotWidth;
  const getY = (value: MinorUnits) =>
    top + (plotHeight * (maxValue - value)) / (maxValue - minValue);

  return {
    width,
    height,
    plotHeight,
    pointCount,
    slotWidth,
    barWidth,
    minValue,
    maxValue,
    ticks,
    ...layOutAxisLabels(chart.points, slotWidth),
    getX,
    getY,
    /** From the center of a point to the center of one of its bars. */
    getBarOffset: (barIndex: number) =>
      (barIndex - (barCount - 1) / 2) * barWidth,
    getPointIndex: (x: number) =>
      clamp(Math.floor((x - left) / slotWidth), 0, pointCount - 1),
  };
}

export type ChartLayout = ReturnType<typeof getChartLayout>;

import type { MinorUnits } from '../../domain/money/money';
import type { Tone } from '../../theme/colors';

export interface ChartPoint {
  /** Names the point in full. */
  title: string;
  axisLabel: string;
}

export interface ChartSeries {
  label: string;
  kind: 'bar' | 'line';
  tone: Tone;
  /** One for each point. A shorter array ends the series early. */
  values: MinorUnits[];
}

/** A bar and line chart, as both a screen and a PDF draw it. */
export interface ChartData {
  currency: string;
  points: ChartPoint[];
  series: ChartSeries[];
}

export function hasChartValues({ series }: ChartData): boolean {
  return series.some(({ values }) => values.some(value => value !== 0));
}

import round from 'lodash/round';
import truncate from 'lodash/truncate';
import type { Formatters } from '../../../i18n/formatters';
import { lightPalette } from '../../../theme/colors';
import type { ChartData, ChartSeries } from '../../charts/chartData';
import {
  AXIS_CHARACTER_WIDTH,
  CHART_PADDING,
  getChartLayout,
} from '../../charts/chartLayout';
import { type DoughnutSlice, layOutSlices } from '../../charts/doughnutLayout';

const WIDTH = 680;
const HEIGHT = 170;
const LABEL_OFFSET = 6;
const RING_RADIUS = 40;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SLICE_GAP = 1;

/** Reads the result of `buildChartView`. */
export const CHART_TEMPLATE = `
<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}">
  {{#ticks}}
  <line x1="${CHART_PADDING.left}" x2="${WIDTH}" y1="{{y}}" y2="{{y}}"/>
  <text x="${CHART_PADDING.left - LABEL_OFFSET}" y="{{y}}" dy="0.35em" text-anchor="end">{{text}}</text>
  {{/ticks}}
  {{#bars}}<rect x="{{x}}" y="{{y}}" width="{{width}}" height="{{height}}" rx="2" fill="{{color}}"/>{{/bars}}
  {{#lines}}
  <polyline points="{{#markers}}{{x}},{{y}} {{/markers}}" fill="none" stroke="{{color}}" stroke-width="2" stroke-linejoin="round"/>
  {{#markers}}<circle cx="{{x}}" cy="{{y}}" r="3" fill="{{color}}"/>{{/markers}}
  {{/lines}}
  {{#axisLabels}}<text x="{{x}}" y="${HEIGHT - LABEL_OFFSET}" text-anchor="middle">{{text}}</text>{{/axisLabels}}
</svg>
<p class="legend muted">{{#legend}}<span><i class="key" style="background: {{color}}"></i>{{label}}</span>{{/legend}}</p>`;

/** Reads the result of `buildDoughnutView`. */
export const DOUGHNUT_TEMPLATE = `
<svg class="doughnut" viewBox="-50 -50 100 100">
  {{#arcs}}
  <circle r="${RING_RADIUS}" transform="rotate(-90)" fill="none" stroke="{{color}}" stroke-width="18"
    stroke-dasharray="0 {{offset}} {{arcLength}} ${Math.ceil(RING_LENGTH)}"/>
  {{/arcs}}
</svg>`;

function getSeriesColor({ kind, tone }: ChartSeries): string {
  return lightPalette.tones[tone][kind === 'bar' ? 'vivid' : 'text'];
}

/** The same layout as the chart on screen. */
export function buildChartView(chart: ChartData, formatters: Formatters) {
  const layout = getChartLayout(chart, WIDTH, HEIGHT);
  const { barWidth, getX, getY } = layout;
  const barSeries = chart.series.filter(({ kind }) => kind === 'bar');
  const lineSeries = chart.series.filter(({ kind }) => kind === 'line');
  const maxLabelLength = Math.floor(layout.labelWidth / AXIS_CHARACTER_WIDTH);
  return {
    ticks: layout.ticks.map(tick => ({
      y: getY(tick),
      text: formatters.formatCompactAmount(tick, chart.currency),
    })),
    axisLabels: layout.axisLabels.map(({ text, pointIndex }) => ({
      x: getX(pointIndex),
      text: truncate(text, { length: maxLabelLength, omission: '…' }),
    })),
    bars: barSeries.flatMap((series, barIndex) =>
      series.values.map((value, pointIndex) => ({
        x: getX(pointIndex) + layout.getBarOffset(barIndex) - barWidth / 2,
        y: getY(Math.max(0, value)),
        width: barWidth,
        height: round(Math.abs(getY(value) - getY(0)), 2),
        color: getSeriesColor(series),
      })),
    ),
    lines: lineSeries.map(series => ({
      color: getSeriesColor(series),
      markers: series.values.map((value, index) => ({
        x: getX(index),
        y: getY(value),
      })),
    })),
    legend: chart.series.map(series => ({
      label: series.label,
      color: getSeriesColor(series),
    })),
  };
}

/** Null for fewer than two `slices`. */
export function buildDoughnutView(slices: DoughnutSlice[]) {
  if (slices.length <= 1) {
    return null;
  }
  const arcs = layOutSlices(slices).map(({ color, start, end }) => ({
    color,
    offset: round(start * RING_LENGTH, 2),
    arcLength: round(Math.max(0, (end - start) * RING_LENGTH - SLICE_GAP), 2),
  }));
  return { arcs };
}

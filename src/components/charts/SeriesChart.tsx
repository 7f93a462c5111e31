import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Formatters } from '../../i18n/formatters';
import {
  type ChartData,
  hasChartValues,
} from '../../services/charts/chartData';
import {
  CHART_PADDING,
  getChartLayout,
} from '../../services/charts/chartLayout';
import { useFormatters } from '../../state/services';
import { spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import { AxisLabels } from './AxisLabels';
import { ChartLegend } from './ChartLegend';
import { NoDataMessage } from './NoDataMessage';
import { PointReadout, type PointReadoutProps } from './PointReadout';
import { SeriesPlot } from './SeriesPlot';
import { TapSurface } from './TapSurface';

const CHART_HEIGHT = 184;

interface SeriesChartProps extends Pick<PointReadoutProps, 'onOpenValue'> {
  /** Starts the text alternative. */
  label: string;
  /** Memoize it: each new object redraws the chart. */
  chart: ChartData;
}

function describePoints(chart: ChartData, { formatMoney }: Formatters) {
  return chart.points.flatMap(({ title }, index) => {
    const amounts = chart.series.flatMap(({ label, values }) => {
      const value = values[index];
      return value ? `${label} ${formatMoney(value, chart.currency)}` : [];
    });
    return amounts.length > 0 ? `${title}: ${amounts.join(', ')}` : [];
  });
}

/** Bars and lines over shared points. A tap shows the exact values of a point. */
export function SeriesChart({ label, chart, onOpenValue }: SeriesChartProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<{
    index: number;
    title?: string;
  }>();
  const layout = useMemo(
    () => getChartLayout(chart, width, CHART_HEIGHT),
    [chart, width],
  );
  const description = useMemo(
    () => [label, ...describePoints(chart, formatters)].join('. '),
    [label, chart, formatters],
  );
  // The selection is cleared when its index refers to another point, as after a period change.
  const selectedIndex =
    selection && chart.points[selection.index]?.title === selection.title
      ? selection.index
      : null;

  function selectPoint(index: number) {
    const title = chart.points[index]?.title;
    setSelection(index === selectedIndex ? undefined : { index, title });
  }

  if (!hasChartValues(chart)) {
    return <NoDataMessage message={t('reports.charts.noData')} />;
  }
  return (
    <Column>
      <TapSurface
        description={description}
        style={{ height: CHART_HEIGHT }}
        // A screen that is out of view reports a width of zero.
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
        onTap={x => selectPoint(layout.getPointIndex(x))}
      >
        {selectedIndex !== null && (
          <Highlight
            style={{
              left: layout.getX(selectedIndex) - layout.slotWidth / 2,
              width: layout.slotWidth,
            }}
          />
        )}
        {width > 0 && (
          <Drawing aria-hidden>
            <SeriesPlot chart={chart} layout={layout} />
            <AxisLabels layout={layout} currency={chart.currency} />
          </Drawing>
        )}
      </TapSurface>
      {chart.series.length > 1 && <ChartLegend series={chart.series} />}
      {selectedIndex !== null && (
        <PointReadout
          chart={chart}
          pointIndex={selectedIndex}
          onSelect={selectPoint}
          onOpenValue={onOpenValue}
        />
      )}
    </Column>
  );
}

const Drawing = styled.View`
  pointer-events: none;
`;

const Highlight = styled.View`
  position: absolute;
  top: 0;
  bottom: ${CHART_PADDING.bottom}px;
  border-radius: ${spacing.xs}px;
  background-color: ${({ theme }) => theme.tones.neutral.soft};
`;

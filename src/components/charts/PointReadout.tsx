import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ChartData } from '../../services/charts/chartData';
import { useFormatters } from '../../state/services';
import { radii, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Column } from '../layout/Column';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export interface PointReadoutProps {
  chart: ChartData;
  pointIndex: number;
  onSelect: (pointIndex: number) => void;
  /** Makes each exact value a button. */
  onOpenValue?: (pointIndex: number, seriesIndex: number) => void;
}

/** The exact values of the selected point. */
export function PointReadout({
  chart,
  pointIndex,
  onSelect,
  onOpenValue,
}: PointReadoutProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const title = chart.points[pointIndex]?.title;
  return (
    <Container role="group" aria-label={title} aria-live="polite">
      <Stepper
        previousLabel={t('reports.charts.previousPoint')}
        nextLabel={t('reports.charts.nextPoint')}
        hasPrevious={pointIndex > 0}
        hasNext={pointIndex < chart.points.length - 1}
        onStep={direction => onSelect(pointIndex + direction)}
      >
        <Text variant="bodyStrong" align="center" numberOfLines={2}>
          {title}
        </Text>
      </Stepper>
      <Values gap={onOpenValue ? 'none' : 'xs'}>
        {chart.series.map(({ label, values }, seriesIndex) => (
          <ValueRow
            key={label}
            label={label}
            value={formatMoney(values[pointIndex] ?? 0, chart.currency)}
            onPress={
              onOpenValue && (() => onOpenValue(pointIndex, seriesIndex))
            }
          />
        ))}
      </Values>
    </Container>
  );
}

const Container = styled.View`
  border-radius: ${radii.control}px;
  background-color: ${getColor('inset')};
`;

const Values = styled(Column)`
  padding: 0 ${spacing.md}px ${spacing.sm}px;
`;

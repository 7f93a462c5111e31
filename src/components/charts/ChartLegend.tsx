import styled from 'styled-components/native';
import type { ChartSeries } from '../../services/charts/chartData';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';

interface ChartLegendProps {
  series: ChartSeries[];
}

export function ChartLegend({ series }: ChartLegendProps) {
  return (
    <Container gap="md" canWrap aria-hidden>
      {series.map(({ label, kind, tone }) => (
        <Row key={label} gap="xs">
          {kind === 'bar' ? <BarKey $tone={tone} /> : <LineKey $tone={tone} />}
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: center;
`;

const BarKey = styled.View<{ $tone: Tone }>`
  width: ${spacing.sm}px;
  height: ${spacing.sm}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].vivid};
`;

const LineKey = styled.View<{ $tone: Tone }>`
  width: ${spacing.md}px;
  height: ${spacing.xs / 2}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].text};
`;

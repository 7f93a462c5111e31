import { memo } from 'react';
import styled from 'styled-components/native';
import {
  CHART_PADDING,
  type ChartLayout,
} from '../../services/charts/chartLayout';
import { useFormatters } from '../../state/services';
import { spacing } from '../../theme/scales';
import { typography } from '../../theme/typography';
import { Text } from '../ui/Text';

interface AxisLabelsProps {
  layout: ChartLayout;
  currency: string;
}

/** Native text, because SVG text cannot shorten a long label. */
export const AxisLabels = memo(function AxisLabels({
  layout,
  currency,
}: AxisLabelsProps) {
  const { formatCompactAmount } = useFormatters();
  const { labelWidth } = layout;
  return (
    <>
      {layout.ticks.map(tick => (
        <Label
          key={tick}
          align="right"
          style={{
            top: layout.getY(tick) - typography.tab.lineHeight / 2,
            width: CHART_PADDING.left - spacing.xs,
          }}
        >
          {formatCompactAmount(tick, currency)}
        </Label>
      ))}
      {layout.axisLabels.map(({ text, pointIndex }) => (
        <Label
          key={pointIndex}
          align="center"
          style={{
            bottom: 0,
            left: layout.getX(pointIndex) - labelWidth / 2,
            width: labelWidth,
          }}
        >
          {text}
        </Label>
      ))}
    </>
  );
});

const Label = styled(Text).attrs({
  variant: 'tab',
  color: 'textMuted',
  numberOfLines: 1,
})`
  position: absolute;
`;

import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Row';
import { Chip } from '../../../components/ui/Chip';
import { OptionalTouchable } from '../../../components/ui/OptionalTouchable';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import type { Period } from '../../../domain/dates/period';
import { getLatestAllowedDate } from '../../../domain/transactions/transactionInput';
import { describeRange } from '../../../services/reports/reportLabels';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { radii, shadows, sizes, spacing } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';
import type { PeriodSelection } from './usePeriodSelection';

interface PeriodStepperProps {
  selection: PeriodSelection;
  units: readonly Period['unit'][];
  /** Called to choose the dates of the `custom` unit. */
  onEditRange?: () => void;
}

export function PeriodStepper({
  selection,
  units,
  onEditRange,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { period, isCurrent } = selection;
  const latestDate = getLatestAllowedDate(useToday());

  function getCaption(): { text: string; onPress?: () => void } {
    if (period.unit === 'custom') {
      return { text: t('reports.period.changeDates'), onPress: onEditRange };
    }
    return isCurrent
      ? { text: t(`reports.period.current.${period.unit}`) }
      : {
          text: t(`reports.period.backTo.${period.unit}`),
          onPress: selection.selectCurrent,
        };
  }

  const caption = getCaption();
  return (
    <Container style={shadows.card}>
      <Row
        gap="xs"
        canWrap
        role="radiogroup"
        aria-label={t('reports.period.label')}
      >
        {units.map(unit => (
          <Chip
            key={unit}
            isStretched
            role="radio"
            label={t(`reports.period.units.${unit}`)}
            isSelected={unit === period.unit}
            onPress={() =>
              unit === 'custom' ? onEditRange?.() : selection.selectUnit(unit)
            }
          />
        ))}
      </Row>
      <Stepper
        previousLabel={t('reports.period.previous')}
        nextLabel={t('reports.period.next')}
        hasNext={period.to < latestDate}
        onStep={selection.stepPeriod}
      >
        <Title onPress={caption.onPress}>
          <Text variant="heading" align="center" aria-live="polite">
            {describeRange(period, formatters)}
          </Text>
          <Text
            variant="small"
            align="center"
            color={caption.onPress ? 'positive' : 'textSecondary'}
          >
            {caption.text}
          </Text>
        </Title>
      </Stepper>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('card')};
`;

const Title = styled(OptionalTouchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { FigureText } from '../../../components/ui/FigureText';
import { OptionalTouchable } from '../../../components/ui/OptionalTouchable';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { ReceivableCriteria } from '../../../domain/receivables/receivable';
import type { AgingReport } from '../../../services/storage/repositories/receivables/receivables';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { AgingBar, BucketMarker } from './AgingBar';

interface AgingCardProps {
  report: AgingReport;
  /** Set for one client's report, which is shorter because its records follow it. */
  clientName?: string;
}

export function AgingCard({ report, clientName }: AgingCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { aging, filter } = report;
  const isOverview = clientName === undefined;
  const usedBuckets = aging.buckets.filter(({ amount }) => amount > 0);

  function buildFigure(
    label: string,
    amount: number,
    criteria: ReceivableCriteria,
  ) {
    return {
      label,
      value: formatMoney(amount, filter.currency),
      color: amount === 0 ? 'textMuted' : 'text',
      onPress: () =>
        navigation.push('ReceivableResults', {
          title: label,
          subtitle: clientName,
          filter: { ...filter, ...criteria },
        }),
    };
  }

  const total = buildFigure(t('reports.outstanding.title'), aging.total, {});
  return (
    <Card gap="sm">
      <OptionalTouchable
        groupLabel={`${total.label} ${total.value}`}
        onPress={isOverview ? total.onPress : undefined}
      >
        <Text variant="label" color="textSecondary">
          {total.label}
        </Text>
        <FigureText variant="display">{total.value}</FigureText>
      </OptionalTouchable>
      <AgingBar buckets={usedBuckets} />
      <Column gap="none">
        {(isOverview ? aging.buckets : usedBuckets).map(
          ({ bucket, amount }) => (
            <Row key={bucket}>
              <BucketMarker $bucket={bucket} />
              <Column isFlexible>
                <ValueRow
                  {...buildFigure(t(`receivables.buckets.${bucket}`), amount, {
                    bucket,
                  })}
                />
              </Column>
            </Row>
          ),
        )}
      </Column>
      {isOverview && (
        <>
          <Divider />
          <FigureStrip
            figures={aging.kinds.map(({ kind, amount }) =>
              buildFigure(t(`receivables.kinds.${kind}`), amount, { kind }),
            )}
          />
        </>
      )}
    </Card>
  );
}

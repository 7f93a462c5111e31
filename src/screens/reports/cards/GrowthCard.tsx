import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import type { GrowthBasis } from '../../../domain/reports/growth';
import {
  describeChange,
  describeGrowthRanges,
} from '../../../services/reports/reportLabels';
import { useFormatters } from '../../../state/services';
import type { ReportCardProps } from './cardProps';

export function GrowthCard({ section }: ReportCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedBasis, setSelectedBasis] = useState<GrowthBasis>();
  const {
    growths,
    group: { currency },
  } = section;
  const growth =
    growths.find(({ basis }) => basis === selectedBasis) ?? growths[0];
  if (!growth) {
    return null;
  }
  return (
    <Card
      title={t('reports.growth.title')}
      subtitle={describeGrowthRanges(growth, formatters)}
    >
      {growths.length > 1 && (
        <SegmentedControl
          label={t('reports.growth.basis')}
          options={growths.map(({ basis }) => ({
            value: basis,
            label: t(`reports.growth.${basis}`),
          }))}
          value={growth.basis}
          onChange={setSelectedBasis}
        />
      )}
      {growth.changes.map(change => {
        const { text, tone } = describeChange(change, currency, formatters);
        return (
          <Row key={change.figure} accessible canWrap>
            <Text variant="bodyStrong">
              {t(`money.figures.${change.figure}`)}
            </Text>
            <Badge label={text} tone={tone} />
            <Amounts gap="none">
              <Text variant="bodyStrong" align="right">
                {formatters.formatMoney(change.current, currency)}
              </Text>
              <Text variant="caption" color="textSecondary" align="right">
                {t('reports.growth.earlierValue', {
                  amount: formatters.formatMoney(change.earlier, currency),
                })}
              </Text>
            </Amounts>
          </Row>
        );
      })}
    </Card>
  );
}

const Amounts = styled(Column)`
  flex-grow: 1;
`;

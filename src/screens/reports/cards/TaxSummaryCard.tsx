import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import {
  TAX_BASES,
  TAX_FIGURE_NAMES,
  type TaxBasis,
} from '../../../domain/reports/taxSummary';
import { sizes } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';
import { useLabeledFigure } from '../common/useLabeledFigure';
import type { ReportCardProps } from './cardProps';
import { TaxRateRows } from './TaxRateRows';

export function TaxSummaryCard({ section }: ReportCardProps) {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<TaxBasis>('paymentDate');
  const { tax } = section;
  const figures = { ...section.figures, ...tax?.[basis] };
  const getLabeledFigure = useLabeledFigure({ ...section, figures });
  if (tax === null) {
    return null;
  }
  return (
    <Card title={t('reports.tax.title')} gap="md">
      <SegmentedControl
        label={t('reports.tax.basis')}
        options={TAX_BASES.map(value => ({
          value,
          label: t(`reports.tax.${value}`),
        }))}
        value={basis}
        onChange={setBasis}
      />
      <Column gap="none">
        {TAX_FIGURE_NAMES.map(name => {
          const { onPress, ...texts } = getLabeledFigure(name);
          // Transactions are listed by payment date, so only that basis can open them.
          const canOpen = basis === 'paymentDate';
          const isTotal = name === 'taxOwed';
          return (
            <Fragment key={name}>
              <RowSlot $isTotal={isTotal}>
                <ValueRow
                  {...texts}
                  isTotal={isTotal}
                  onPress={canOpen ? onPress : undefined}
                />
              </RowSlot>
              <TaxRateRows
                totals={tax.rates[basis][name] ?? []}
                currency={section.group.currency}
              />
            </Fragment>
          );
        })}
      </Column>
      <Text variant="caption" color="textSecondary">
        {t(`reports.tax.hints.${basis}`)}
        {figures.taxOwed < 0 && ` ${t('reports.tax.overpaid')}`}
      </Text>
    </Card>
  );
}

const RowSlot = styled.View<{ $isTotal: boolean }>`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  border-top-width: ${({ $isTotal }) => ($isTotal ? 1 : 0)}px;
  border-color: ${getColor('border')};
`;

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { ValueRow } from '../../../components/ui/ValueRow';
import { listProfitAndLossNames } from '../../../domain/figures';
import { useFormatters } from '../../../state/services';
import { getAmountTone } from '../../../theme/theme';
import { OutstandingParts } from '../common/OutstandingParts';
import { useLabeledFigure } from '../common/useLabeledFigure';
import { useOpenOutstanding } from '../common/useOpenOutstanding';
import type { ReportCardProps } from './cardProps';
import { InsetPanel } from './InsetPanel';

export function ProfitAndLossCard({ section }: ReportCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openOutstanding = useOpenOutstanding(section.group);
  const getLabeledFigure = useLabeledFigure(section);
  const { group, figures, outstanding } = section;
  return (
    <Card title={t('reports.profitAndLoss')} gap="sm">
      <Column gap="none">
        {listProfitAndLossNames(figures).map(name =>
          name === 'profit' ? (
            <Fragment key={name}>
              <Divider />
              <ValueRow
                {...getLabeledFigure(name)}
                isTotal
                color={getAmountTone(figures.profit)}
              />
            </Fragment>
          ) : (
            <ValueRow key={name} {...getLabeledFigure(name)} />
          ),
        )}
      </Column>
      {outstanding.total !== 0 && (
        <InsetPanel>
          <ValueRow
            isTotal
            label={t('reports.outstanding.now')}
            value={formatMoney(outstanding.total, group.currency)}
            onPress={openOutstanding}
          />
          <OutstandingParts group={group} outstanding={outstanding} />
        </InsetPanel>
      )}
    </Card>
  );
}

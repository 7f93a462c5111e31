import difference from 'lodash/difference';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Row';
import { Divider } from '../../../components/ui/Divider';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { listProfitAndLossNames } from '../../../domain/figures';
import type { Overview } from '../../../services/reports/readOverview';
import { useFormatters } from '../../../state/services';
import { radii, shadows, spacing } from '../../../theme/scales';
import { getColor } from '../../../theme/theme';
import { FigureTile } from '../../reports/common/FigureTile';
import { OutstandingParts } from '../../reports/common/OutstandingParts';
import { useLabeledFigure } from '../../reports/common/useLabeledFigure';
import { useOpenOutstanding } from '../../reports/common/useOpenOutstanding';

interface FigureTileGridProps {
  overview: Overview;
}

/** Four tiles, followed by the figures that only some businesses have. */
export function FigureTileGrid({ overview }: FigureTileGridProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openOutstanding = useOpenOutstanding(overview.group);
  const getLabeledFigure = useLabeledFigure(overview);
  const { group, figures, outstanding } = overview;
  const isLoss = figures.profit < 0;
  const hasOutstanding = outstanding.total !== 0;
  const rowNames = difference(listProfitAndLossNames(figures), [
    'income',
    'expenses',
    'profit',
  ] as const);

  return (
    <>
      <Row gap="md" align="stretch" canWrap>
        <FigureTile
          {...getLabeledFigure('income')}
          icon="arrow-down"
          tone="positive"
        />
        <FigureTile
          {...getLabeledFigure('expenses')}
          icon="arrow-up"
          tone="negative"
        />
      </Row>
      <Row gap="md" align="stretch" canWrap>
        <FigureTile
          {...getLabeledFigure('profit')}
          icon={isLoss ? 'trending-down' : 'trending-up'}
          tone={isLoss ? 'negative' : 'info'}
        />
        <FigureTile
          label={t('reports.outstanding.title')}
          value={formatMoney(outstanding.total, group.currency)}
          icon="clock-outline"
          tone={hasOutstanding ? 'warning' : 'neutral'}
          onPress={openOutstanding}
        />
      </Row>
      {(rowNames.length > 0 || hasOutstanding) && (
        <Rows style={shadows.card}>
          {rowNames.map(name => (
            <ValueRow key={name} {...getLabeledFigure(name)} />
          ))}
          {hasOutstanding && (
            <>
              {rowNames.length > 0 && <Divider />}
              <Caption variant="small" color="warning">
                {t('dashboard.outstandingParts')}
              </Caption>
              <OutstandingParts group={group} outstanding={outstanding} />
            </>
          )}
        </Rows>
      )}
    </>
  );
}

const Rows = styled.View`
  padding: ${spacing.xs}px ${spacing.md}px ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('card')};
`;

const Caption = styled(Text)`
  margin-top: ${spacing.md}px;
`;

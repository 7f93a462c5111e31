import { useTranslation } from 'react-i18next';
import type { FigureName } from '../../../domain/figures';
import type { Overview } from '../../../services/reports/readOverview';
import { useFormatters } from '../../../state/services';
import { useOpenFigure } from './useOpenFigure';

/** Returns the props of a tile or row that shows a figure and opens its transactions. */
export function useLabeledFigure({
  group,
  period,
  figures,
}: Pick<Overview, 'group' | 'period' | 'figures'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openFigure = useOpenFigure();
  return (figure: FigureName) => ({
    label: t(`money.figures.${figure}`),
    value: formatMoney(figures[figure], group.currency),
    onPress: () =>
      openFigure({ businessIds: group.businessIds, range: period, figure }),
  });
}

import { useTranslation } from 'react-i18next';
import type { ProjectSummary } from '../../domain/projectSummary';
import { useFormatters } from '../../state/services';
import { getAmountTone } from '../../theme/theme';

/** The three figures above a project's budget bar. */
export function useProjectFigures({
  income,
  actualCost,
  profit,
  currency,
}: ProjectSummary) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return {
    income: {
      label: t('money.figures.income'),
      value: formatMoney(income, currency),
    },
    actualCost: {
      label: t('projects.actualCost'),
      value: formatMoney(actualCost, currency),
    },
    profit: {
      label: t('money.figures.profit'),
      value: formatMoney(profit, currency),
      color: getAmountTone(profit),
    },
  };
}

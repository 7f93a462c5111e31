import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import {
  type BudgetLevel,
  calculateBudgetUse,
  type ProjectSummary,
} from '../../domain/projectSummary';
import { useFormatters } from '../../state/services';
import type { Tone } from '../../theme/colors';

const LEVEL_TONES: Record<BudgetLevel, Tone> = {
  within: 'positive',
  near: 'warning',
  over: 'negative',
};

interface BudgetBarProps {
  project: ProjectSummary;
}

export function BudgetBar({
  project: { budget, actualCost, currency },
}: BudgetBarProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();

  if (budget === null) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('projects.budgetUse.none')}
      </Text>
    );
  }

  const { level, ratio, remaining } = calculateBudgetUse(budget, actualCost);
  const tone = LEVEL_TONES[level];
  return (
    <Column gap="xs">
      <Labels canWrap>
        <Text variant="caption" color="textSecondary">
          {t('projects.budgetUse.budget', {
            amount: formatMoney(budget, currency),
          })}
        </Text>
        {ratio !== null && (
          <Text variant="caption" color="textSecondary">
            {t('projects.budgetUse.used', { percent: formatPercent(ratio) })}
          </Text>
        )}
      </Labels>
      <ProgressBar
        label={t('projects.budgetUse.label')}
        ratio={level === 'over' ? 1 : (ratio ?? 0)}
        tone={tone}
      />
      <Text variant="label" color={tone}>
        {t(`projects.budgetUse.${level}`, {
          amount: formatMoney(Math.abs(remaining), currency),
        })}
      </Text>
    </Column>
  );
}

const Labels = styled(Row)`
  justify-content: space-between;
  row-gap: 0px;
`;

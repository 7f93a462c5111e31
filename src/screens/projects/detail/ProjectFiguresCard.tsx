import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { Card } from '../../../components/ui/Card';
import { FigureStrip } from '../../../components/ui/FigureStrip';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { FigureName } from '../../../domain/figures';
import type { ProjectSummary } from '../../../domain/projectSummary';
import { useFormatters } from '../../../state/services';
import { useAppNavigation } from '../../navigation';
import { BudgetBar } from '../BudgetBar';
import { useProjectFigures } from '../useProjectFigures';

const COST_FIGURES = ['expenses', 'costOfGoods'] as const;

interface ProjectFiguresCardProps {
  project: ProjectSummary;
}

export function ProjectFiguresCard({ project }: ProjectFiguresCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { income, actualCost, profit } = useProjectFigures(project);
  // With cost of goods, the actual cost has two parts that open separately.
  const hasCostOfGoods = project.costOfGoods !== 0;

  function openFigure(figure: FigureName) {
    navigation.navigate('TransactionResults', {
      title: t(`money.figures.${figure}`),
      subtitle: project.name,
      filter: {
        businessIds: [project.businessId],
        projectId: project.id,
        figure,
      },
    });
  }

  return (
    <Card gap="md">
      <FigureStrip
        figures={[
          { ...income, onPress: () => openFigure('income') },
          {
            ...actualCost,
            onPress: hasCostOfGoods ? undefined : () => openFigure('expenses'),
          },
          { ...profit, onPress: () => openFigure('profit') },
        ]}
      />
      <BudgetBar project={project} />
      {hasCostOfGoods && (
        <Column gap="none">
          {COST_FIGURES.map(figure => (
            <ValueRow
              key={figure}
              label={t(`money.figures.${figure}`)}
              value={formatMoney(project[figure], project.currency)}
              onPress={() => openFigure(figure)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

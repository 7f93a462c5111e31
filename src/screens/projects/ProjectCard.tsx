import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { joinDetails } from '../../components/lists/joinDetails';
import { useBusinessLabel } from '../../components/lists/useBusinessLabel';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { FigureStrip } from '../../components/ui/FigureStrip';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { isProjectOverdue } from '../../domain/project';
import type { ProjectSummary } from '../../domain/projectSummary';
import { useFormatters } from '../../state/services';
import { useToday } from '../../state/today';
import { spacing } from '../../theme/scales';
import { useAppNavigation } from '../navigation';
import { BudgetBar } from './BudgetBar';
import { useProjectFigures } from './useProjectFigures';

interface ProjectCardProps {
  project: ProjectSummary;
}

export const ProjectCard = memo(function ProjectCard({
  project,
}: ProjectCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const businessLabel = useBusinessLabel(project.businessId);
  const figures = useProjectFigures(project);
  const { deadline, nextMilestoneTitle, nextMilestoneDate } = project;
  const subtitle = joinDetails([
    businessLabel,
    project.contactName,
    deadline && t('projects.due', { date: formatDate(deadline) }),
  ]);
  const isOverdue = isProjectOverdue(project, useToday());

  return (
    <TouchArea
      onPress={() => navigation.navigate('ProjectDetail', { id: project.id })}
    >
      <Card gap="md">
        <Row align="flex-start">
          <Column gap="none" isFlexible>
            <Text variant="heading" numberOfLines={2}>
              {project.name}
            </Text>
            {subtitle !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {isOverdue && <Badge tone="negative" label={t('projects.overdue')} />}
          <Icon name="chevron-right" color="textMuted" />
        </Row>
        <FigureStrip
          figures={[figures.income, figures.actualCost, figures.profit]}
        />
        <BudgetBar project={project} />
        {nextMilestoneTitle !== null && (
          <Row gap="xs">
            <Icon name="flag-outline" size={18} />
            <Column isFlexible>
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {t('projects.milestones.next', { title: nextMilestoneTitle })}
              </Text>
            </Column>
            {nextMilestoneDate !== null && (
              <Text variant="caption" color="textSecondary">
                {formatDate(nextMilestoneDate)}
              </Text>
            )}
          </Row>
        )}
      </Card>
    </TouchArea>
  );
});

const TouchArea = styled(Touchable)`
  margin-bottom: ${spacing.md}px;
`;

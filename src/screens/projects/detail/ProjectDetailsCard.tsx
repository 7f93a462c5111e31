import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Card } from '../../../components/ui/Card';
import { ValueRow } from '../../../components/ui/ValueRow';
import { isProjectOverdue } from '../../../domain/project';
import type { ProjectSummary } from '../../../domain/projectSummary';
import { useFormatters } from '../../../state/services';
import { useToday } from '../../../state/today';
import { useAppNavigation } from '../../navigation';

interface ProjectDetailsCardProps {
  project: ProjectSummary;
}

/** Renders nothing for a project without a client or dates. */
export function ProjectDetailsCard({ project }: ProjectDetailsCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const isOverdue = isProjectOverdue(project, useToday());
  const { contactId, contactName, startDate, deadline } = project;

  if (!contactId && !startDate && !deadline) {
    return null;
  }
  return (
    <Card gap="sm">
      {contactId !== null && contactName !== null && (
        <ValueRow
          label={t('common.client')}
          value={contactName}
          onPress={() =>
            navigation.navigate('ContactDetail', { id: contactId })
          }
        />
      )}
      {startDate !== null && (
        <ValueRow
          label={t('projects.startDate')}
          value={formatDate(startDate)}
        />
      )}
      {deadline !== null && (
        <ValueRow
          label={t('projects.deadline')}
          value={joinDetails([
            isOverdue && t('projects.overdue'),
            formatDate(deadline),
          ])}
          color={isOverdue ? 'negative' : 'text'}
        />
      )}
    </Card>
  );
}

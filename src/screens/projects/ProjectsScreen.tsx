import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { CardList } from '../../components/lists/CardList';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { PROJECT_STATUSES, type ProjectStatus } from '../../domain/project';
import { type ProjectSortKey, sortProjects } from '../../domain/projectSummary';
import { useProjectSummaries } from '../../state/projects';
import { useScope } from '../../state/scope';
import { useAppNavigation } from '../navigation';
import { ProjectCard } from './ProjectCard';
import { SortHeader } from './SortHeader';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useProjectSummaries(useScope().businessIds);
  const [status, setStatus] = useState<ProjectStatus>('active');
  const [sortKey, setSortKey] = useState<ProjectSortKey>('deadline');
  const allProjects = query.data ?? [];
  const projects = sortProjects(
    allProjects.filter(project => project.status === status),
    sortKey,
  );
  const emptyReason = allProjects.length === 0 ? 'none' : status;

  function handleAdd() {
    // A new project is active, and must be in view after saving.
    setStatus('active');
    navigation.navigate('ProjectEditor', {});
  }

  return (
    <TabScreen
      title={t('common.tabs.Projects')}
      toolbar={
        allProjects.length > 0 && (
          <ChipGroup
            label={t('projects.status')}
            options={PROJECT_STATUSES.map(value => ({
              value,
              label: t(`projects.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        )
      }
    >
      <QueryContent query={query}>
        {() => (
          <CardList
            data={projects}
            scrollResetKey={`${status} ${sortKey}`}
            keyExtractor={project => project.id}
            renderItem={({ item }) => <ProjectCard project={item} />}
            ListHeaderComponent={
              projects.length > 1 ? (
                <SortHeader
                  projectCount={projects.length}
                  sortKey={sortKey}
                  onChange={setSortKey}
                />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="briefcase-outline"
                title={t(`projects.empty.${emptyReason}.title`)}
                message={t(`projects.empty.${emptyReason}.message`)}
              />
            }
            hasFloatingButton
          />
        )}
      </QueryContent>
      <FloatingAddButton label={t('projects.add')} onPress={handleAdd} />
    </TabScreen>
  );
}

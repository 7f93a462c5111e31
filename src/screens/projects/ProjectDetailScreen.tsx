import { useTranslation } from 'react-i18next';
import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { StackScreen } from '../../components/layout/StackScreen';
import { useProjectDetails } from '../../state/projects';
import { LinkedRecordList } from '../common/LinkedRecordList';
import { type ScreenProps, useAppNavigation } from '../navigation';
import { MilestonesCard } from './detail/MilestonesCard';
import { ProjectActions } from './detail/ProjectActions';
import { ProjectDetailsCard } from './detail/ProjectDetailsCard';
import { ProjectFiguresCard } from './detail/ProjectFiguresCard';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = route.params;

  return (
    <ScreenLoader query={useProjectDetails(id)}>
      {({ project, milestones }) => (
        <StackScreen
          title={project.name}
          subtitle={t(`projects.statuses.${project.status}`)}
          action={{
            icon: 'pencil-outline',
            label: t('projects.edit'),
            onPress: () => navigation.navigate('ProjectEditor', { id }),
          }}
        >
          <LinkedRecordList owner={project} link={{ projectId: id }}>
            <ProjectFiguresCard project={project} />
            <ProjectActions project={project} />
            <ProjectDetailsCard project={project} />
            <MilestonesCard projectId={id} milestones={milestones} />
          </LinkedRecordList>
        </StackScreen>
      )}
    </ScreenLoader>
  );
}

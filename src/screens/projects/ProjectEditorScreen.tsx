import { ScreenLoader } from '../../components/layout/ScreenLoader';
import { useProjectEditorData } from '../../state/projects';
import type { ScreenProps } from '../navigation';
import { ProjectForm } from './editor/ProjectForm';

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  return (
    <ScreenLoader query={useProjectEditorData(route.params.id)}>
      {saved => <ProjectForm saved={saved} />}
    </ScreenLoader>
  );
}

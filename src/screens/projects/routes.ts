import type { ScreenRegistry } from '../screenRegistry';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectsScreen } from './ProjectsScreen';

export type ProjectRoutes = {
  Projects: undefined;
  ProjectDetail: { id: string };
  ProjectEditor: { id?: string };
};

export const projectScreens: ScreenRegistry<ProjectRoutes> = {
  Projects: { getComponent: () => ProjectsScreen },
  ProjectDetail: { getComponent: () => ProjectDetailScreen },
  ProjectEditor: {
    getComponent: () => ProjectEditorScreen,
    isTabBarHidden: true,
  },
};

import type { ScreenRegistry } from '../screenRegistry';
import { ProjectsScreen } from './ProjectsScreen';

export type ProjectRoutes = {
  Projects: undefined;
  ProjectDetail: { id: string };
};

export const projectScreens: ScreenRegistry<ProjectRoutes> = {
  Projects: { getComponent: () => ProjectsScreen },
};

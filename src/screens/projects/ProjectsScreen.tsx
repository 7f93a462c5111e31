import { TabScreen } from '../../components/layout/TabScreen';

export function ProjectsScreen() {
  return <TabScreen title="Projects" />;
}

import { TabScreen } from '../../components/layout/TabScreen';
import { NoEntriesState } from '../transactions/list/NoEntriesState';

export function DashboardScreen() {
  return (
    <TabScreen title="Dashboard" hasBusinessSwitcher>
      <NoEntriesState />
    </TabScreen>
  );
}

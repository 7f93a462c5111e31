import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DiagnosticsSection } from './DiagnosticsSection';
import { NotificationsSection } from './NotificationsSection';
import './panel.css';

export function ControlPanel() {
  return (
    <aside className="system panel" aria-label="Development panel">
      <DataSection />
      <ClockSection />
      <NotificationsSection />
      <DiagnosticsSection />
    </aside>
  );
}

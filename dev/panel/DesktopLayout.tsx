import { ControlPanel } from './ControlPanel';

/** The iframe gives the app its own window size and its own body for modals. */
export function DesktopLayout() {
  return (
    <main className="system desktop">
      <iframe title="Sumleaf" src="/" />
      <ControlPanel />
    </main>
  );
}

import type { Root } from 'react-dom/client';
import { devControls } from './devControls';
import { reportForegroundOnSystemChanges } from './standIns/appState';
import { acquireDatabasePool } from './standIns/databases/databaseStore';
import { startNotificationDelivery } from './standIns/notifier/startNotificationDelivery';
import { StartupNotice } from './StartupNotice';
import { requestedTask, STARTUP_TASKS } from './startupTasks';

// A phone has its fonts before the first layout.
function loadFonts() {
  return Promise.all(Array.from(document.fonts, font => font.load()));
}

async function renderApp(root: Root) {
  const taskName = requestedTask.get();
  // SQLite starts in its worker while the app's modules load.
  const [hasDatabasePool, { BrowserApp }] = await Promise.all([
    acquireDatabasePool(),
    import('./BrowserApp'),
    loadFonts(),
  ]);
  if (!hasDatabasePool) {
    root.render(
      <StartupNotice
        title="Sumleaf is open in another tab"
        errorMessage="Only one tab can use the database. Close the other tab, then reload this one."
      />,
    );
    return;
  }

  requestedTask.set(null);
  requestedTask.subscribe(() => location.reload());
  if (taskName) {
    const task = STARTUP_TASKS[taskName];
    root.render(<StartupNotice title={task.progressTitle} />);
    await task.run();
    location.reload();
    return;
  }

  // Delivery subscribes first: a phone shows due notifications before the app resumes.
  startNotificationDelivery();
  reportForegroundOnSystemChanges();
  root.render(<BrowserApp />);
  window.devControls = devControls;
}

/** Runs the app in this document, after any task that the panel requested. */
export async function startApp(root: Root) {
  try {
    await renderApp(root);
  } catch (error) {
    reportError(error);
    root.render(
      <StartupNotice
        title="Sumleaf could not start"
        errorMessage={String(error)}
      />,
    );
  }
}

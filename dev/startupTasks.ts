import { clockOffsetMs } from './standIns/clock';
import { device } from './standIns/device';
import { createStoredValue } from './standIns/support/storedValue';

async function eraseAppData() {
  for (const name of await device.databases.list()) {
    await device.databases.remove(name);
  }
  await device.files.remove('data/');
  await device.files.remove('cache/');
  // localStorage holds the app's key-value store and the other stand-ins'
  // state. As in a reinstall, only the clock is kept.
  const offsetMs = clockOffsetMs.get();
  localStorage.clear();
  clockOffsetMs.set(offsetMs);
}

async function installSampleBooks() {
  const { loadSampleBooks } = await import('./sampleBooks/loadSampleBooks');
  await loadSampleBooks(device);
}

/** These run between two page loads, when the app has no database open. */
export const STARTUP_TASKS = {
  reset: { progressTitle: 'Resetting…', run: eraseAppData },
  loadSampleBooks: {
    progressTitle: 'Loading sample books…',
    run: installSampleBooks,
  },
};

export type StartupTaskName = keyof typeof STARTUP_TASKS;

/** Setting a name restarts the app and runs that task first. */
export const requestedTask = createStoredValue<StartupTaskName | null>(
  'requestedTask',
  null,
);

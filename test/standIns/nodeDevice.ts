import { createMemoryNotifier } from './memoryNotifier';
import { createNodeDatabaseStore } from './nodeDatabaseStore';
import { createNodeFileStore } from './nodeFileStore';

export const TODAY = '2026-06-15';

function createMemoryKeyValues() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

function createFixedClock() {
  let instant = new Date(`${TODAY}T10:00`);
  return {
    now: () => instant,
    /** `localTime` is `YYYY-MM-DDTHH:mm`. */
    setTime(localTime: string) {
      instant = new Date(localTime);
    },
  };
}

/** The device services that work without a screen. A test adds the others it needs. */
export function createNodeDevice(sandboxDirectory: string) {
  const clock = createFixedClock();
  return {
    clock,
    databases: createNodeDatabaseStore(sandboxDirectory),
    files: createNodeFileStore(sandboxDirectory),
    keyValues: createMemoryKeyValues(),
    notifier: createMemoryNotifier(clock),
    locale: { languageTag: 'en-US', countryCode: 'US', currencyCodes: ['USD'] },
  };
}

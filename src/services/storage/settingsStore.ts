import { Mutex } from 'async-mutex';
import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';
import { type Settings, settingsSchema } from '../../domain/settings';
import type { KeyValueStore } from '../device/deviceServices';

const SETTINGS_KEY = 'settings';

export type SettingsUpdate =
  Partial<Settings> | ((current: Settings) => Partial<Settings>);

export interface SettingsStore {
  getSettings(): Settings;
  /** Resolves once stored. Listeners never see a value that failed to store. */
  updateSettings(update: SettingsUpdate): Promise<void>;
  subscribe(listener: () => void): () => void;
}

function parseSettings(json: string | null): Settings {
  const stored: unknown = attempt(JSON.parse, json);
  return settingsSchema.parse(isPlainObject(stored) ? stored : {});
}

export async function loadSettingsStore(
  keyValues: KeyValueStore,
): Promise<SettingsStore> {
  let settings = parseSettings(await keyValues.getItem(SETTINGS_KEY));
  const listeners = new Set<() => void>();
  const mutex = new Mutex();

  return {
    getSettings: () => settings,
    updateSettings: update =>
      mutex.runExclusive(async () => {
        const changes =
          typeof update === 'function' ? update(settings) : update;
        const nextSettings = { ...settings, ...changes };
        await keyValues.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
        settings = nextSettings;
        listeners.forEach(listener => listener());
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { Mutex } from 'async-mutex';
import { setNumberLocale } from '../i18n/i18n';
import { finishReplacements } from './backup/finishReplacements';
import type { DeviceServices } from './device/deviceServices';
import { openDatabase } from './storage/databases/openDatabase';
import type { Database } from './storage/schema';
import { loadSettingsStore, type SettingsStore } from './storage/settingsStore';

/** The device services together with the opened books. */
export interface Services extends DeviceServices {
  db: Database;
  settings: SettingsStore;
  /** Keeps a restore, "Delete all data" and the daily maintenance from overlapping. */
  maintenanceMutex: Mutex;
}

export async function openServices(device: DeviceServices): Promise<Services> {
  setNumberLocale(device.locale.languageTag);
  const settings = await loadSettingsStore(device.keyValues);
  const db = await openDatabase(device);
  const services = { ...device, db, settings, maintenanceMutex: new Mutex() };
  await finishReplacements(services);
  return services;
}

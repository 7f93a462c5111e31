import type { CrashReporter } from './crashReporter';
import type { FileStore } from './files';
import type { Notifier } from './notifier';
import type { PdfPrinter } from './pdfPrinter';
import type { Pickers } from './pickers';
import type { Sharer } from './sharer';
import type { DatabaseStore } from './sql';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  now(): Date;
}

export interface DeviceLocale {
  /** BCP 47 tag for numbers and dates, such as `de-DE`. */
  languageTag: string;
  /** ISO 3166 region, such as `DE`. */
  countryCode: string;
  /** ISO 4217 codes, most preferred first. */
  currencyCodes: string[];
}

/** Everything the app needs from the phone. Each entry point supplies its own. */
export interface DeviceServices {
  databases: DatabaseStore;
  keyValues: KeyValueStore;
  files: FileStore;
  notifier: Notifier;
  sharer: Sharer;
  pdfPrinter: PdfPrinter;
  pickers: Pickers;
  crashReporter: CrashReporter;
  clock: Clock;
  locale: DeviceLocale;
}

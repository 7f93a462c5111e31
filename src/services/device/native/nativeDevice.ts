import type { DeviceServices } from '../deviceServices';
import { crashReporter } from './crashReporter';
import { databaseStore } from './databaseStore';
import { fileStore } from './fileStore';
import { keyValueStore } from './keyValueStore';
import { getDeviceLocale } from './locale';
import { notifier } from './notifier';
import { pdfPrinter } from './pdfPrinter';
import { pickers } from './pickers';
import { sharer } from './sharer';

export function createNativeDevice(): DeviceServices {
  return {
    databases: databaseStore,
    keyValues: keyValueStore,
    files: fileStore,
    notifier,
    sharer,
    pdfPrinter,
    pickers,
    crashReporter,
    clock: { now: () => new Date() },
    locale: getDeviceLocale(),
  };
}

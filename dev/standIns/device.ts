import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import { getDeviceLocale } from '../../src/services/device/native/locale';
import { clock } from './clock';
import { crashReporter } from './crashReporter';
import { databaseStore } from './databases/databaseStore';
import { fileStore } from './files/fileStore';
import { notifier } from './notifier/notifier';
import { pdfPrinter } from './pdfPrinter';
import { pickers } from './pickers';
import { sharer } from './sharer/sharer';

export const device: DeviceServices = {
  databases: databaseStore,
  keyValues: AsyncStorage,
  files: fileStore,
  notifier,
  sharer,
  pdfPrinter,
  pickers,
  crashReporter,
  clock,
  locale: getDeviceLocale(),
};

import noop from 'lodash/noop';
import type { ProgressListener } from '../../concurrency/progress';
import type { DeviceServices } from '../../device/deviceServices';
import { stageBackup } from './stageBackup';

/** Stages the file that the owner picks. Resolves to null when they pick none. */
export async function pickBackup(
  device: DeviceServices,
  onProgress: ProgressListener,
) {
  const file = await device.pickers.pickDocument({});
  if (!file) {
    return null;
  }
  try {
    return await stageBackup(device, file.path, onProgress);
  } finally {
    // This is the picker's copy, and the commit needs its space.
    await device.files.remove(file.path).catch(noop);
  }
}

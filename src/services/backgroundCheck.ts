import type { DeviceServices } from './device/deviceServices';
import { openServices } from './services';

export async function runBackgroundCheck(device: DeviceServices) {
  const services = await openServices(device);
  await services.db.destroy();
}

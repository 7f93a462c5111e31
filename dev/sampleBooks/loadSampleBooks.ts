import type { DeviceServices } from '../../src/services/device/deviceServices';

export const loadSampleBooks: (device: DeviceServices) => Promise<void> = () =>
  Promise.reject(new Error('loadSampleBooks is not implemented.'));

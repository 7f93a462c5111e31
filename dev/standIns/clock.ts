import type { Clock } from '../../src/services/device/deviceServices';
import { createStoredValue } from './support/storedValue';

export const CLOCK_OFFSET_NAME = 'clockOffsetMs';

export const clockOffsetMs = createStoredValue(CLOCK_OFFSET_NAME, 0);

export const clock: Clock = {
  now: () => new Date(Date.now() + clockOffsetMs.get()),
};

/** The clock keeps ticking from `timestamp`. */
export function setClock(timestamp: number) {
  clockOffsetMs.set(timestamp - Date.now());
}

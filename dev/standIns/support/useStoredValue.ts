import { useSyncExternalStore } from 'react';
import type { StoredValue } from './storedValue';

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  return useSyncExternalStore(storedValue.subscribe, storedValue.get);
}

export interface StoredValue<Value> {
  /** Returns the same object until the value changes. */
  get(): Value;
  set(value: Value): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function toStorageKey(name: string): string {
  return `dev.${name}`;
}

/**
 * A JSON value in localStorage. It survives a reload and is shared between the
 * app's document and the panel's.
 */
export function createStoredValue<Value>(
  name: string,
  defaultValue: Value,
): StoredValue<Value> {
  const key = toStorageKey(name);
  let cachedJson: string | null = null;
  let cachedValue = defaultValue;

  return {
    get() {
      const json = localStorage.getItem(key);
      if (json !== cachedJson) {
        cachedJson = json;
        cachedValue = json === null ? defaultValue : JSON.parse(json);
      }
      return cachedValue;
    },
    set(value) {
      localStorage.setItem(key, JSON.stringify(value));
      // The browser sends this event to other documents only.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      function handleStorage(event: StorageEvent) {
        // A null key means that the whole storage was cleared.
        if (event.key === key || event.key === null) {
          listener();
        }
      }
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}

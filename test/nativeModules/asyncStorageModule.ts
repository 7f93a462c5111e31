/** The native half of async-storage's named stores, in memory. */
export function createAsyncStorageModule() {
  const values = new Map<string, string>();
  return {
    getValues: async (_storeName, keys) =>
      keys.map(key => ({ key, value: values.get(key) ?? null })),
    setValues: async (_storeName, entries) =>
      entries.forEach(({ key, value }) => values.set(key, value)),
    removeValues: async (_storeName, keys) =>
      keys.forEach(key => values.delete(key)),
  };
}

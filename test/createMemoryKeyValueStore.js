/** The `keyValueStore` service in memory. */
export function createMemoryKeyValueStore(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, text) {
      values.set(key, text);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

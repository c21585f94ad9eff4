/**
 * The Storage interface in memory. Pass one instance to a second store to
 * simulate a relaunch. setFault() takes `read`, `write` or null.
 */
export function createMemoryStorage(initialValuesByKey = {}) {
  const valuesByKey = new Map(Object.entries(initialValuesByKey));
  let fault = null;

  function throwOnFault(operation) {
    if (fault === operation) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  }

  return {
    setFault(nextFault) {
      fault = nextFault;
    },
    /** Returns everything that is stored, whatever the fault. */
    getContents: () => Object.fromEntries(valuesByKey),
    async getAllKeys() {
      throwOnFault('read');
      return [...valuesByKey.keys()];
    },
    async getMany(keys) {
      throwOnFault('read');
      return Object.fromEntries(
        keys.map(key => [key, valuesByKey.get(key) ?? null]),
      );
    },
    async setMany(newValuesByKey) {
      throwOnFault('write');
      for (const [key, value] of Object.entries(newValuesByKey)) {
        valuesByKey.set(key, value);
      }
    },
    async clear() {
      throwOnFault('write');
      valuesByKey.clear();
    },
  };
}

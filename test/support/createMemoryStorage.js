/** An in-memory AsyncStorage. Passing one instance to a second store simulates a relaunch. */
const createMemoryStorage = (initialEntries = {}) => {
  const valuesByKey = new Map(Object.entries(initialEntries));
  const readValue = (key) => valuesByKey.get(key) ?? null;
  return {
    getItem: async (key) => readValue(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, readValue(key)])),
    getAllKeys: async () => [...valuesByKey.keys()],
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    removeMany: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
  };
};

export default createMemoryStorage;

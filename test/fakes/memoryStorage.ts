export function memoryStorage(items = new Map<string, string>()) {
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    removeMany: async (keys: string[]) => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

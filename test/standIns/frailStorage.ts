import type { KeyValueStore } from '../../src/frontend/services/device/storage/keyValueStore';

/**
 * AsyncStorage at its worst: a batch is applied one key at a time in any order, and a kill while a
 * key is being set can lose the key or only its value. `onKillPoint` gets what each kill would leave.
 */
export function createFrailStorage(values = new Map<string, string | null>()) {
  const storage = {
    values,
    onKillPoint: undefined as ((left: typeof values) => Promise<void> | void) | undefined,
    /** May throw, to fail the batch at this key. */
    beforeStep: (step: 'get' | 'set' | 'remove', key: string): unknown => [step, key],
    afterSet: (key: string): unknown => key,
    order: <Item>(batch: readonly Item[]): readonly Item[] => batch,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => {
        storage.beforeStep('get', key);
        return [key, values.get(key) ?? null] as const;
      }),
    async multiSet(entries: [string, string][]) {
      for (const [key, value] of storage.order(entries)) {
        await storage.beforeStep('set', key);
        if (values.delete(key)) await storage.onKillPoint?.(new Map(values));
        values.set(key, null);
        await storage.onKillPoint?.(new Map(values));
        values.set(key, value);
        await storage.onKillPoint?.(new Map(values));
        storage.afterSet(key);
      }
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of storage.order(keys)) {
        await storage.beforeStep('remove', key);
        values.delete(key);
        await storage.onKillPoint?.(new Map(values));
      }
    },
    /** Fails every matching step from now on, as a full or broken disk does. */
    failWhen(matches: (step: string, key: string) => boolean) {
      storage.beforeStep = (step, key) => {
        if (matches(step, key)) throw new Error(`Could not ${step} ${key}.`);
      };
    },
  };
  return storage satisfies KeyValueStore;
}

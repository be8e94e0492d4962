import type { AppProcess } from '../appProcess';

/** The native side of AsyncStorage's default export. */
export function createStorageModule(app: AppProcess) {
  const { storage } = app.device;
  return {
    legacy_multiGet: (keys: string[]) =>
      app.call(() => keys.map(key => [key, storage.get(key) ?? null])),
    legacy_multiSet: (entries: [string, string][]) =>
      app.call(() => entries.forEach(([key, text]) => storage.set(key, text))),
    legacy_multiRemove: (keys: string[]) =>
      app.call(() => keys.forEach(key => storage.delete(key))),
  };
}

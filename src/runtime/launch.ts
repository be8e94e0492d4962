import type { Locator } from './locator';
import { createReconciler } from './reconciler';
import type { RuntimeStore } from './runtimeStore';
import { type Loaded, loadRecords } from './storage/load';
import { syncAlerts } from './sync/alerts';
import { syncLiveActivity } from './sync/liveActivity';
import { syncRecalculation } from './sync/recalculation';
import { syncRecords } from './sync/records';
import { syncRelaunchOnMove } from './sync/relaunchOnMove';
import { syncWakeUp } from './sync/wakeUp';

function startSyncs(store: RuntimeStore, locator: Locator, loaded: Loaded) {
  store.dispatch({ type: 'restored', records: loaded.records });
  const records = syncRecords(store, loaded);
  const alerts = syncAlerts(store, 'timeSensitive', records.afterTripIsStored);
  // The notifications go first, so that even a crash inside AlarmKit leaves them set.
  const alarms = syncAlerts(store, 'alarm', () =>
    Promise.all([records.afterTripIsStored(), alerts.run()]),
  );
  const liveActivity = syncLiveActivity(store);
  syncRelaunchOnMove(store);
  syncRecalculation(store, locator);
  syncWakeUp(store);
  return { records, alerts, alarms, liveActivity };
}

export type Syncs = ReturnType<typeof startSyncs>;

/**
 * Loads the records, retrying until it can, and only then touches the phone:
 * what is scheduled there may belong to a trip that has not been read yet.
 * Returns a function that gives the syncs, or null if loading still fails.
 */
export function launch(
  store: RuntimeStore,
  locator: Locator,
): () => Promise<Syncs | null> {
  const { storage, lifecycle } = store.phone;
  let syncs: Syncs | null = null;

  const reconciler = createReconciler(store, {
    async reconcile(guard) {
      if (syncs) return;
      const loaded = await guard(loadRecords(storage)).catch(
        (error: unknown) => {
          store.setStatus('storageStatus', 'unreadable');
          throw error;
        },
      );
      if (loaded.isFromNewerVersion)
        return store.setStatus('storageStatus', 'fromNewerVersion');
      store.setStatus('hasDamagedRecords', loaded.damaged.size > 0);
      syncs = startSyncs(store, locator, loaded);
      store.setStatus('storageStatus', 'ready');
    },
  });

  const firstTry = reconciler.run();
  lifecycle.onChange(reconciler.run);
  return async () => {
    await (store.status.storageStatus === 'loading'
      ? firstTry
      : reconciler.run());
    return syncs;
  };
}

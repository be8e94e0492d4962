import type { RuntimeStore } from './runtimeStore';
import { syncAlerts } from './sync/alerts';
import { syncLiveActivity } from './sync/liveActivity';
import { syncRelaunchOnMove, syncWatch } from './sync/position';
import { syncRecalculation } from './sync/recalculation';
import { syncRecords } from './sync/records';
import { syncWakeUp } from './sync/wakeUp';
import { createReconciler } from './reconciler';
import { type Loaded, loadRecords } from './storage/load';

function startSyncs(store: RuntimeStore, loaded: Loaded) {
  store.dispatch({ type: 'restored', records: loaded.records });
  const records = syncRecords(store, loaded);
  const alerts = syncAlerts(store, records.run);
  const liveActivity = syncLiveActivity(store);
  syncWatch(store);
  syncRelaunchOnMove(store);
  syncRecalculation(store);
  syncWakeUp(store);
  return { records, alerts, liveActivity };
}

export type Syncs = ReturnType<typeof startSyncs>;

/**
 * Loads the records, retrying until it can, and only then touches the phone:
 * what is scheduled there may belong to a trip that has not been read yet.
 * Returns a function that gives the syncs, or null if loading still fails.
 */
export function launch(store: RuntimeStore): () => Promise<Syncs | null> {
  const { clock, storage, lifecycle } = store.phone;
  let syncs: Syncs | null = null;

  const reconciler = createReconciler(clock, {
    async reconcile(guard) {
      if (syncs) return;
      const loaded = await guard(loadRecords(storage)).catch(
        (error: unknown) => {
          store.report('storageStatus', 'unreadable');
          throw error;
        },
      );
      if (loaded.isFromNewerVersion)
        return store.report('storageStatus', 'fromNewerVersion');
      store.report('hasDamagedRecords', loaded.damaged.size > 0);
      syncs = startSyncs(store, loaded);
      store.report('storageStatus', 'ready');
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

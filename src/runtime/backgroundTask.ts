import { SECOND } from '../core/time/units';
import type { RuntimeStore } from './runtimeStore';
import { waitAtMost } from './timeout';

/** Time for a few retries, within the 30 s or so that iOS gives. */
const SYNC_LIMIT = 20 * SECOND;

async function allSynced({ pendingSyncs }: RuntimeStore) {
  while (pendingSyncs.size > 0) await Promise.all(pendingSyncs);
}

/** Keeps iOS from suspending the app until the work is done and every port has caught up with it. */
export async function inBackgroundTask<T>(
  store: RuntimeStore,
  work: () => T | Promise<T>,
): Promise<T> {
  const { lifecycle, clock } = store.phone;
  const endTask = lifecycle.beginBackgroundTask();
  try {
    return await work();
  } finally {
    void waitAtMost(clock, SYNC_LIMIT, allSynced(store)).then(endTask);
  }
}

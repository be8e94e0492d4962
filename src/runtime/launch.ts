import type { Hub } from './hub';
import { keepAlerts } from './keepers/alerts';
import { keepLiveActivity } from './keepers/liveActivity';
import { keepRelaunchOnMove, keepWatch } from './keepers/position';
import { keepRecalculating } from './keepers/recalculation';
import { keepRecords } from './keepers/records';
import { keepWakeUp } from './keepers/wakeUp';
import { createLane } from './lane';
import { type Loaded, loadRecords } from './storage/load';

function startKeepers(hub: Hub, loaded: Loaded) {
  hub.dispatch({ type: 'restored', records: loaded.records });
  const records = keepRecords(hub, loaded);
  const alerts = keepAlerts(hub, records.serve);
  const liveActivity = keepLiveActivity(hub);
  keepWatch(hub);
  keepRelaunchOnMove(hub);
  keepRecalculating(hub);
  keepWakeUp(hub);
  return { records, alerts, liveActivity };
}

export type Keepers = ReturnType<typeof startKeepers>;

/**
 * Loads the records, retrying until it can, and only then touches the phone:
 * what is scheduled there may belong to a trip that has not been read yet.
 * Returns a function that gives the keepers, or null if loading still fails.
 */
export function launch(hub: Hub): () => Promise<Keepers | null> {
  const { clock, storage, lifecycle } = hub.phone;
  let keepers: Keepers | null = null;

  const lane = createLane(clock, {
    async reconcile(guard) {
      if (keepers) return;
      const loaded = await guard(loadRecords(storage)).catch(
        (error: unknown) => {
          hub.report('storageStatus', 'unreadable');
          throw error;
        },
      );
      if (loaded.isFromNewerVersion)
        return hub.report('storageStatus', 'fromNewerVersion');
      hub.report('hasDamagedRecords', loaded.damaged.size > 0);
      keepers = startKeepers(hub, loaded);
      hub.report('storageStatus', 'ready');
    },
  });

  const firstTry = lane.serve();
  lifecycle.onChange(lane.serve);
  return async () => {
    await (hub.conditions.storageStatus === 'loading'
      ? firstTry
      : lane.serve());
    return keepers;
  };
}

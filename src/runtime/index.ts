import type { Phone, Unsubscribe } from '../api/ports';
import type {
  EndedTrip,
  PermissionStatus,
  RunningTrip,
  Settings,
} from '../core/model';
import type { RecalculationFailure } from '../core/traffic';
import { type Commands, createCommands } from './commands';
import { type RuntimeStatus, RuntimeStore } from './runtimeStore';
import { syncPhoneSettings } from './sync/phoneSettings';
import { launch } from './launch';
import { createLocator } from './locator';
import { shallowEqual } from './shallowEqual';

/** What the screens and Siri may know. It leaves out the fixes, which come every second. */
export interface Snapshot extends RuntimeStatus {
  trip: RunningTrip | null;
  trafficFailure: RecalculationFailure | null;
  history: readonly EndedTrip[];
  settings: Settings;
  permissionStatus: PermissionStatus | null;
  isForeground: boolean;
}

export interface Runtime {
  commands: Commands;
  now(): number;
  snapshot(): Snapshot;
  subscribe(listener: (snapshot: Snapshot) => void): Unsubscribe;
}

const snapshotOf = ({ state, status }: RuntimeStore): Snapshot => ({
  trip: state.running?.trip ?? null,
  trafficFailure: state.running?.tracking.failure ?? null,
  history: state.history,
  settings: state.settings,
  permissionStatus: state.permissionStatus,
  isForeground: state.isForeground,
  ...status,
});

/** Starts outside React, since Siri and a long move launch the app with no window. */
export function startRuntime(phone: Phone): Runtime {
  const store = new RuntimeStore(phone);
  const permissionsSync = syncPhoneSettings(store);
  const locator = createLocator(store);
  const commands = createCommands(
    store,
    locator,
    launch(store, locator),
    permissionsSync,
  );
  // As a command, so that a launch in the background is not suspended half way.
  void commands.catchUp();
  return {
    commands,
    now: () => store.now(),
    snapshot: () => snapshotOf(store),
    subscribe(listener) {
      let told = snapshotOf(store);
      return store.subscribe(() => {
        const snapshot = snapshotOf(store);
        if (shallowEqual(snapshot, told)) return;
        told = snapshot;
        listener(snapshot);
      });
    },
  };
}

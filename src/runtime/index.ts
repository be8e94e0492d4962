import type { Phone, Stop } from '../api/ports';
import type { EndedTrip, Grants, RunningTrip, Settings } from '../core/model';
import type { RecalculationFailure } from '../core/tracking';
import { type Commands, createCommands } from './commands';
import { type Conditions, Hub } from './hub';
import { keepPhoneSettings } from './keepers/phoneSettings';
import { launch } from './launch';
import { hasSameFields } from './sameFields';

/** What the screens and Siri may know. It leaves out the fixes, which come every second. */
export interface Snapshot extends Conditions {
  trip: RunningTrip | null;
  trafficFailure: RecalculationFailure | null;
  history: readonly EndedTrip[];
  settings: Settings;
  grants: Grants | null;
  isForeground: boolean;
}

export interface Runtime {
  commands: Commands;
  now(): number;
  snapshot(): Snapshot;
  subscribe(listener: (snapshot: Snapshot) => void): Stop;
}

const snapshotOf = ({ state, conditions }: Hub): Snapshot => ({
  trip: state.running?.trip ?? null,
  trafficFailure: state.running?.tracking.failure ?? null,
  history: state.history,
  settings: state.settings,
  grants: state.grants,
  isForeground: state.isForeground,
  ...conditions,
});

/** Starts outside React, since Siri and a long move launch the app with no window. */
export function startRuntime(phone: Phone): Runtime {
  const hub = new Hub(phone);
  const grantsLane = keepPhoneSettings(hub);
  return {
    commands: createCommands(hub, launch(hub), grantsLane),
    now: () => hub.now(),
    snapshot: () => snapshotOf(hub),
    subscribe(listener) {
      let told = snapshotOf(hub);
      return hub.subscribe(() => {
        const snapshot = snapshotOf(hub);
        if (hasSameFields(snapshot, told)) return;
        told = snapshot;
        listener(snapshot);
      });
    },
  };
}

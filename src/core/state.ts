import type {
  EndedTrip,
  PermissionStatus,
  RunningTrip,
  ScheduledAlert,
  Settings,
} from './model';
import { type Running, trackingFor } from './tracking';

/** What outlives the app. */
export interface Records {
  trip: RunningTrip | null;
  history: readonly EndedTrip[];
  alerts: readonly ScheduledAlert[];
  settings: Settings;
}

/** A save that failed after the user had locked the phone. */
export interface FailedSave {
  destinationName: string;
  isEdit: boolean;
  at: number;
}

export interface PlannerState extends Omit<Records, 'trip'> {
  running: Running | null;
  isForeground: boolean;
  /** When the app was last launched or brought to the screen. */
  openedAt: number;
  /** Null until the phone has said. */
  permissionStatus: PermissionStatus | null;
  /** Since this launch. */
  hasSavedTrip: boolean;
  failedSave: FailedSave | null;
}

export const EMPTY_RECORDS: Records = {
  trip: null,
  history: [],
  alerts: [],
  settings: {
    defaultWarningMin: 15,
    defaultBufferMin: 0,
    defaultHasAlarm: false,
    preferredMapsApp: null,
    alwaysUsePreferred: false,
    hasAskedForAlways: false,
  },
};

export function restored({ trip, ...records }: Records) {
  // History is written first, so a trip found in both had already ended.
  const isRunning =
    trip !== null && !records.history.some(({ id }) => id === trip.id);
  const running = isRunning
    ? {
        trip,
        tracking: {
          ...trackingFor(trip, trip.trafficComputedAt),
          isTriggered: true,
        },
      }
    : null;
  return { ...records, running };
}

export const launchState = (
  isForeground: boolean,
  now: number,
): PlannerState => ({
  ...restored(EMPTY_RECORDS),
  isForeground,
  openedAt: now,
  permissionStatus: null,
  hasSavedTrip: false,
  failedSave: null,
});

export const recordsOf = ({
  running,
  history,
  alerts,
  settings,
}: PlannerState): Records => ({
  trip: running?.trip ?? null,
  history,
  alerts,
  settings,
});

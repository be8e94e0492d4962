import type {
  EndedTrip,
  PermissionStatus,
  RunningTrip,
  ScheduledAlert,
  Settings,
} from './model';
import { type Tracking, trackingFor } from './tracking';

/** What outlives the app. */
export interface Records {
  trip: RunningTrip | null;
  history: readonly EndedTrip[];
  alerts: readonly ScheduledAlert[];
  settings: Settings;
}

export interface Running {
  trip: RunningTrip;
  tracking: Tracking;
}

export interface PlannerState extends Omit<Records, 'trip'> {
  running: Running | null;
  isForeground: boolean;
  /** Null until the phone has said. */
  permissionStatus: PermissionStatus | null;
}

export const EMPTY_RECORDS: Records = {
  trip: null,
  history: [],
  alerts: [],
  settings: {
    defaultWarningMin: 15,
    defaultBufferMin: 0,
    preferredMapsApp: null,
    alwaysUsePreferred: false,
  },
};

export function withRecords(
  phone: Pick<PlannerState, 'isForeground' | 'permissionStatus'>,
  { trip, ...records }: Records,
): PlannerState {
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
  return { ...phone, ...records, running };
}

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

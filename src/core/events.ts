import type {
  Fix,
  GeoPoint,
  PermissionStatus,
  MapsFailure,
  ScheduledAlert,
  Settings,
} from './model';
import type { Records } from './state';
import type { RecalculationFailure } from './tracking';
import type { TrafficAnswers } from './traffic';
import type { SavedPlan } from './trip';

/** Events about the running trip. With none running they change nothing. */
export type TripEvent =
  | { type: 'fixReceived'; fix: Fix }
  | { type: 'attemptStarted' }
  | { type: 'attemptAbandoned' }
  | {
      type: 'attemptEnded';
      origin: GeoPoint;
      answers: TrafficAnswers;
      failure: MapsFailure | null;
      /** Whether the origin came from a fresh fix. */
      isPlaced: boolean;
    }
  | { type: 'departed' }
  | { type: 'activityStarted' }
  | { type: 'activityDismissed' };

export type PlannerEvent =
  | TripEvent
  | { type: 'timePassed' }
  | { type: 'restored'; records: Records }
  | {
      type: 'saved';
      saved: SavedPlan;
      askedAt: number;
      fix: Fix | null;
      failure: RecalculationFailure | null;
    }
  | { type: 'ended'; as: 'arrived' | 'cancelled' }
  | { type: 'foregroundChanged'; isForeground: boolean }
  | { type: 'permissionsRead'; permissionStatus: PermissionStatus }
  | { type: 'alertsAccepted'; alerts: readonly ScheduledAlert[] }
  | { type: 'historyEntryDeleted'; id: string }
  | { type: 'historyCleared' }
  | { type: 'settingsChanged'; changes: Partial<Settings> };

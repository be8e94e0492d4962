import type {
  Fix,
  PermissionStatus,
  PermissionStep,
  ScheduledAlert,
  Settings,
} from './model';
import type { Save } from './save';
import type { Records } from './state';
import type { TrafficQuestion, TrafficReport } from './traffic';

/** Events about the running trip. With none running they change nothing. */
export type TripEvent =
  | { type: 'fixReceived'; fix: Fix }
  | { type: 'recalculationStarted' }
  | { type: 'recalculationAbandoned' }
  | {
      type: 'recalculationEnded';
      question: TrafficQuestion;
      report: TrafficReport;
    }
  | { type: 'markedOnMyWay' }
  | { type: 'markedNotLeft' }
  | { type: 'activityStarted' }
  | { type: 'activityUpdated' }
  | { type: 'activityDismissed' };

export type PlannerEvent =
  | TripEvent
  | { type: 'timePassed' }
  | { type: 'restored'; records: Records }
  | { type: 'saved'; save: Save }
  | {
      type: 'saveFailed';
      destinationName: string;
      isEdit: boolean;
      isSpoken: boolean;
    }
  | { type: 'markedArrived' }
  | { type: 'cancelled' }
  | { type: 'foregroundChanged'; isForeground: boolean }
  | { type: 'permissionsRead'; permissionStatus: PermissionStatus }
  | { type: 'permissionRequested'; step: PermissionStep }
  | { type: 'alertScheduled'; alert: ScheduledAlert }
  | { type: 'alertCancelled'; id: string }
  | { type: 'historyEntryDeleted'; id: string }
  | { type: 'historyCleared' }
  | { type: 'settingsChanged'; changes: Partial<Settings> };

import type {
  ActivityState,
  Fix,
  FixAccuracy,
  FoundPlace,
  GeoPoint,
  PermissionStatus,
  ListedAlert,
  MapsFailure,
  PermissionStep,
  Regional,
  WantedAlert,
} from '../core/model';

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Timers do not run while iOS suspends the app; overdue ones run on waking. */
  after(ms: number, run: () => void): Unsubscribe;
}

export class MapsError extends Error {
  constructor(readonly reason: MapsFailure) {
    super(`Maps failed: ${reason}`);
  }
}

/** Every call rejects with a MapsError. */
export interface MapsProvider {
  /** Finding nothing is an empty list. */
  search(text: string, near: GeoPoint | null): Promise<FoundPlace[]>;
  describe(point: GeoPoint): Promise<{ name: string; address: string }>;
  /** Current traffic, or with `arriveBy` the traffic expected then. */
  getDriveTime(
    origin: GeoPoint,
    dest: GeoPoint,
    arriveBy?: number,
  ): Promise<{ driveSec: number; computedAt: number }>;
}

/** There is one for notifications and one for alarms. */
export interface AlertScheduler {
  /**
   * A time that has passed means at once. A notification replaces the pending
   * one with its id; an alarm whose id is still held is refused.
   */
  schedule(alert: WantedAlert): Promise<void>;
  /** Withdraws an alert if it is pending, and clears or silences it if it has rung. */
  cancel(id: string): Promise<void>;
  cancelAll(tripId: string): Promise<void>;
  list(): Promise<ListedAlert[]>;
}

export interface LiveActivity {
  /** The trip whose activity can still be updated: not ended, not dismissed. */
  runningTripId(): Promise<string | null>;
  /**
   * Replaces any other activity. Resolves false if the user has turned Live
   * Activities off. Rejects in the background, except during a voice request.
   */
  start(tripId: string, state: ActivityState): Promise<boolean>;
  /** Resolves false if none is running. */
  update(state: ActivityState): Promise<boolean>;
  /** Removes every activity of the app at once. */
  end(): Promise<void>;
}

export interface Positioning {
  /** Starts, changes or stops the one watch. It keeps the app running in the background. */
  setAccuracy(accuracy: FixAccuracy | null): void;
  /** A watch can fall silent on a still phone. This asks for a one-off fix, which can take 10 s. */
  requestFix(): void;
  onFix(listener: (fix: Fix) => void): Unsubscribe;
  /** Whether a long move relaunches a terminated app. Outlives the process. */
  setRelaunchOnMove(isOn: boolean): Promise<void>;
}

export interface Permissions {
  read(): Promise<PermissionStatus>;
  /** Resolves once the user has answered, or iOS has shown no prompt. */
  request(step: PermissionStep): Promise<void>;
  /** iOS reports location changes only, so reread on every foreground too. */
  onChange(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** Called on entering the background, and each time the app becomes active. */
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Puts off suspension until the returned function is called, for about 30 s at most. */
  beginBackgroundTask(): () => void;
}

export interface RegionalSettings {
  read(): Regional;
  /** Called when the zone, the locale, the 12/24-hour choice or the clock is changed. */
  onChange(listener: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AppLinks {
  canOpen(url: string): Promise<boolean>;
  open(url: string): Promise<void>;
}

export type ClipboardReading =
  { kind: 'text'; text: string } | { kind: 'empty' } | { kind: 'refused' };

export type VoiceRequest =
  | { kind: 'start'; place: string; deadline: number; replaceTripId?: string }
  | { kind: 'returnHere'; deadline: number; replaceTripId?: string }
  /** An alert's button names its trip; Siri means whichever is running. */
  | { kind: 'onMyWay'; tripId?: string }
  | { kind: 'cancel' };

export type VoiceReply =
  | { kind: 'done'; speech: string }
  /** On a yes, the same request is sent again with this `replaceTripId`. */
  | { kind: 'confirm'; speech: string; replaceTripId: string }
  | { kind: 'askAgain'; speech: string; field: 'place' | 'deadline' };

export interface VoiceAssistant {
  /** Requests wait on the phone until this is called. */
  serve(answer: (request: VoiceRequest) => Promise<VoiceReply>): Unsubscribe;
}

/** Everything that the app asks of the phone. */
export interface Phone {
  clock: Clock;
  maps: MapsProvider;
  alerts: AlertScheduler;
  alarms: AlertScheduler;
  liveActivity: LiveActivity;
  positioning: Positioning;
  permissions: Permissions;
  lifecycle: Lifecycle;
  regional: RegionalSettings;
  storage: KeyValueStorage;
  links: AppLinks;
  voice: VoiceAssistant;
  readClipboard(): Promise<ClipboardReading>;
  newUuid(): string;
}

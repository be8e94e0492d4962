import type {
  ActivityState,
  AlertKind,
  Fix,
  FixAccuracy,
  FoundPlace,
  GeoPoint,
  PermissionStatus,
  MapsFailure,
  PermissionStep,
  Regional,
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

export interface AlertScheduler {
  /**
   * Replaces the pending alert of this trip and kind, and resolves to its
   * systemRequestId. A time that has passed means at once.
   */
  schedule(
    tripId: string,
    kind: AlertKind,
    fireAt: number,
    wording: { title: string; body: string },
  ): Promise<string>;
  /** Withdraws one pending alert. */
  cancel(systemRequestId: string): Promise<void>;
  /** Clears the trip's pending and delivered alerts. */
  cancelAll(tripId: string): Promise<void>;
  isPending(systemRequestId: string): Promise<boolean>;
  /** The trips that have a pending or delivered alert. */
  listTripIds(): Promise<string[]>;
}

export interface LiveActivity {
  /** The trip whose activity can still be updated: not ended, not dismissed. */
  runningTripId(): Promise<string | null>;
  /**
   * Ends any other activity first. Resolves false if the user has turned Live
   * Activities off. Rejects in the background, except during a voice request.
   */
  start(tripId: string, state: ActivityState): Promise<boolean>;
  /** Does nothing if none is running. */
  update(state: ActivityState): Promise<void>;
  /** Removes every activity of the app at once. */
  end(): Promise<void>;
}

export interface Positioning {
  /** One watch at a time. It keeps the app running in the background. */
  watch(accuracy: FixAccuracy, onFix: (fix: Fix) => void): Unsubscribe;
  currentFix(wanted: {
    accuracy: FixAccuracy;
    maxAgeMs: number;
    timeoutMs: number;
  }): Promise<Fix>;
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
  | { kind: 'onMyWay' }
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

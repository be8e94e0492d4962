import { VirtualClock } from '../../src/api/standin/clock';
import type { VoiceReply } from '../../src/api/ports';
import type {
  ActivityState,
  FoundPlace,
  GeoPoint,
  PermissionStatus,
} from '../../src/core/model';

export interface FakeAlarm {
  id: string;
  fireAt: number;
  /** Later than `fireAt` if that had passed, or was about to. */
  ringsAt: number;
  title: string;
}

export interface FakeNotification extends FakeAlarm {
  body: string;
  isTimeSensitive: boolean;
  onMyWayTripId: string | null;
}

export interface QueuedRequest {
  id: string;
  json: string;
  isFromSiri: boolean;
  isTaken: boolean;
  onReply(reply: VoiceReply | null): void;
}

/** Alerts that ring whether or not the app is running. */
class AlertCenter<Alert extends FakeAlarm> {
  readonly pending = new Map<string, Alert>();
  /** Rung, and not yet cleared. */
  readonly delivered = new Map<string, Alert>();
  readonly rung: Alert[] = [];

  constructor(private readonly clock: VirtualClock) {}

  add(alert: Alert) {
    this.pending.set(alert.id, alert);
    this.clock.after(alert.ringsAt - this.clock.now(), () => {
      if (this.pending.get(alert.id) !== alert) return;
      this.pending.delete(alert.id);
      this.delivered.set(alert.id, alert);
      this.rung.push(alert);
    });
  }

  remove(id: string) {
    this.pending.delete(id);
    this.delivered.delete(id);
  }

  get ids() {
    return [...this.pending.keys(), ...this.delivered.keys()];
  }
}

/** What iOS keeps when the app's process dies. */
export function createDevice(
  now: number,
  position: GeoPoint,
  places: FoundPlace[],
) {
  const clock = new VirtualClock(now);
  const permissions: PermissionStatus = {
    location: 'always',
    isLocationPrecise: true,
    notifications: 'granted',
    isTimeSensitiveOn: true,
    alarms: 'granted',
  };
  return {
    clock,
    position,
    places,
    permissions,
    storage: new Map<string, string>(),
    notifications: new AlertCenter<FakeNotification>(clock),
    alarms: new AlertCenter<FakeAlarm>(clock),
    isAlarmKitFailing: false,
    activity: null as { tripId: string; state: ActivityState } | null,
    requests: new Set<QueuedRequest>(),
    isRelaunchOnMoveOn: false,
    /** Errors that the app logged or threw, and its misuses of iOS. */
    faults: [] as string[],
  };
}

export type FakeDevice = ReturnType<typeof createDevice>;

// Every instant is in epoch milliseconds. Storage writes them as ISO text.

export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface FoundPlace extends GeoPoint {
  name: string;
  address: string;
}

export interface Fix extends GeoPoint {
  accuracyM: number;
  at: number;
}

export const PHASES = ['relax', 'getReady', 'leave'] as const;
export const ENDINGS = ['arrived', 'cancelled', 'expired'] as const;
export const CREATED_VIA = [
  'form',
  'voice',
  'returnHere',
  'paste',
  'repeat',
] as const;
/** `here` is the zero drive that a return trip starts with. */
export const DRIVE_SOURCES = [
  'live',
  'expected',
  'manual',
  'here',
  'estimate',
] as const;
/** `there` is inside the arrival circle, and `near` is a walk from it. */
export const PROXIMITIES = ['there', 'near', 'away'] as const;
export const PHASE_ALERT_KINDS = ['ready', 'leave'] as const;
export const ALERT_KINDS = [
  ...PHASE_ALERT_KINDS,
  'reminder',
  'notSaved',
] as const;
export const MAPS_APPS = ['apple', 'google', 'waze', 'osmand'] as const;

export type Phase = (typeof PHASES)[number];
export type RunningState = Phase | 'onMyWay';
export type Ending = (typeof ENDINGS)[number];
export type CreatedVia = (typeof CREATED_VIA)[number];
export type DriveSource = (typeof DRIVE_SOURCES)[number];
export type Proximity = (typeof PROXIMITIES)[number];
export type PhaseAlertKind = (typeof PHASE_ALERT_KINDS)[number];
export type AlertKind = (typeof ALERT_KINDS)[number];
export type MapsApp = (typeof MAPS_APPS)[number];

/** A drive time, and where and how it was worked out. */
export interface Drive {
  driveSec: number;
  driveSource: DriveSource;
  /** Null until Maps has answered for this destination. */
  trafficComputedAt: number | null;
  originLat: number;
  originLng: number;
  /** Only for an origin that the user picked. */
  originName: string | null;
  /** Only for an estimate: the last real drive, and its straight-line distance. */
  estimatedFrom: {
    driveSec: number;
    distanceM: number;
    /** The driving that it took to get this much further out. */
    outwardSec: number;
  } | null;
}

interface TripBasics {
  id: string;
  destinationName: string;
  destinationAddress: string;
  destLat: number;
  destLng: number;
  deadline: number;
  bufferMin: number;
  warningMin: number;
  hasAlarm: boolean;
  driveSec: number;
  trafficComputedAt: number | null;
  leaveAt: number;
  readyAt: number;
  createdVia: CreatedVia;
}

export interface AlertTimes {
  /** When each alert rings or rang. Null for one that does neither. */
  readyAlertAt: number | null;
  leaveAlertAt: number | null;
  /** The alerts that traffic alone has armed a second time. */
  repeatedAlerts: readonly PhaseAlertKind[];
}

interface RunningBasics extends TripBasics, Drive, AlertTimes {
  /** When the last reminder rang. */
  reminderAt: number | null;
  /** The last save or edit. */
  savedAt: number;
  /** The leave time's latest move since then; negative is earlier. */
  leaveShiftMin: number;
  proximity: Proximity;
  /** Whether the phone has been over 300 m, and over 1 km, from the destination. */
  hasBeenAway: boolean;
  hasBeenFar: boolean;
  activityStartedAt: number | null;
  isActivityDismissed: boolean;
}

export interface TripInPhase extends RunningBasics {
  state: Phase;
}

export interface TripOnTheWay extends RunningBasics {
  state: 'onMyWay';
  departedAt: number;
  /** The app saw the driver set off. That is a guess, where a tap is their word. */
  isNoticed: boolean;
  /** As last worked out. `currentEta` says whether it still holds. */
  etaAt: number;
}

export type RunningTrip = TripInPhase | TripOnTheWay;

export interface EndedTrip extends TripBasics {
  state: Ending;
  etaAt: number | null;
  endedAt: number;
  /** Negative when late; null unless the trip arrived at a known time. */
  outcomeMinutesEarly: number | null;
}

/** An alert that the phone should ring, or should have rung. */
export interface WantedAlert {
  id: string;
  tripId: string;
  kind: AlertKind;
  fireAt: number;
  title: string;
  body: string;
  /** Both break through a Focus. Only an alarm sounds on a muted phone. */
  urgency: 'timeSensitive' | 'alarm';
  hasOnMyWayButton: boolean;
}

/** An alert as the phone lists it: still to ring, or rung and not yet cleared. */
export interface ListedAlert {
  id: string;
  isPending: boolean;
  /** Missing where the phone cannot tell. */
  fireAt?: number;
  body?: string;
}

/** An alert that the phone has accepted. */
export interface ScheduledAlert {
  /** Also the phone's identifier for the request. */
  id: string;
  tripId: string;
  kind: AlertKind;
  fireAt: number;
}

export interface Settings {
  defaultWarningMin: number;
  defaultBufferMin: number;
  defaultHasAlarm: boolean;
  preferredMapsApp: MapsApp | null;
  alwaysUsePreferred: boolean;
  /** iOS does not say whether it has shown its one Always prompt. */
  hasAskedForAlways: boolean;
}

export interface ActivityState {
  phase: RunningState;
  destinationName: string;
  /** What the timer runs to, or in red counts up from: the leave time, or the ETA. */
  targetAt: number;
  readyAt: number;
  leaveAt: number;
  deadline: number;
  /** Only on the way, and only while the ETA is known. */
  etaAt: number | null;
  lateMin: number | null;
  /** Counted in `lateMin`. */
  bufferMin: number;
  isEstimate: boolean;
  /** From `at` on, should no update come, this phase is drawn with no ETA or verdict. */
  next: { at: number; phase: RunningState } | null;
}

export type MapsFailure = 'offline' | 'throttled' | 'noRoute' | 'timeout';

export type LocationAccess = 'notAsked' | 'denied' | 'whileInUse' | 'always';

export interface PermissionStatus {
  location: LocationAccess;
  isLocationPrecise: boolean;
  notifications: 'notAsked' | 'denied' | 'granted';
  isTimeSensitiveOn: boolean;
  /** Unavailable before iOS 26.1. */
  alarms: 'unavailable' | 'notAsked' | 'denied' | 'granted';
}

export type PermissionStep =
  'whileInUse' | 'always' | 'notifications' | 'alarms';

/** Kilometres, 100 m and 10 m. */
export type FixAccuracy = 'coarse' | 'near' | 'exact';

export interface Regional {
  /** An IANA name, such as America/New_York. */
  timeZone: string;
  /** A BCP 47 language and region, such as en-GB. */
  locale: string;
  uses24HourClock: boolean;
}

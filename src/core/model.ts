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

const PHASES = ['relax', 'getReady', 'leave'] as const;
export const RUNNING_STATES = [...PHASES, 'onMyWay'] as const;
export const ENDINGS = ['arrived', 'cancelled', 'expired'] as const;
export const CREATED_VIA = [
  'form',
  'voice',
  'returnHere',
  'paste',
  'repeat',
] as const;
/** `here` is the zero drive that a return trip starts with. */
export const DRIVE_SOURCES = ['live', 'expected', 'manual', 'here'] as const;
export const ALERT_KINDS = ['ready', 'leave'] as const;
export const MAPS_APPS = ['apple', 'google', 'waze', 'osmand'] as const;

export type Phase = (typeof PHASES)[number];
export type RunningState = (typeof RUNNING_STATES)[number];
export type Ending = (typeof ENDINGS)[number];
export type CreatedVia = (typeof CREATED_VIA)[number];
export type DriveSource = (typeof DRIVE_SOURCES)[number];
export type AlertKind = (typeof ALERT_KINDS)[number];
export type MapsApp = (typeof MAPS_APPS)[number];

interface TripBasics {
  id: string;
  destinationName: string;
  destinationAddress: string;
  destLat: number;
  destLng: number;
  deadline: number;
  bufferMin: number;
  warningMin: number;
  driveSec: number;
  /** Null until Maps has answered for this destination. */
  trafficComputedAt: number | null;
  leaveAt: number;
  readyAt: number;
  etaAt: number | null;
  createdVia: CreatedVia;
}

export interface RunningTrip extends TripBasics {
  state: RunningState;
  originLat: number;
  originLng: number;
  driveSource: DriveSource;
  /** When each alert rings or rang. Null when none is owed. */
  readyAlertAt: number | null;
  leaveAlertAt: number | null;
  /** The last save or edit, and the leave time that it showed. */
  savedAt: number;
  savedLeaveAt: number;
  /** When "On my way" was tapped. */
  departedAt: number | null;
  hasBeenAway: boolean;
  activityStartedAt: number | null;
  isActivityDismissed: boolean;
}

export interface EndedTrip extends TripBasics {
  state: Ending;
  endedAt: number;
  /** Negative when late; null unless the trip arrived. */
  outcomeMinutesEarly: number | null;
}

/** An alert that the phone has accepted. */
export interface ScheduledAlert {
  id: string;
  tripId: string;
  kind: AlertKind;
  fireAt: number;
  systemRequestId: string;
}

export interface Settings {
  defaultWarningMin: number;
  defaultBufferMin: number;
  preferredMapsApp: MapsApp | null;
  alwaysUsePreferred: boolean;
}

export interface ActivityState {
  phase: RunningState;
  destinationName: string;
  /** What the countdown runs to: get ready, leave, or the ETA. */
  targetAt: number;
  leaveAt: number;
  etaAt: number | null;
  /** Only on the way. */
  lateMin: number | null;
  /** What to draw from `at` on, should the app not be running then. */
  next: { at: number; phase: Phase; targetAt: number } | null;
}

export type MapsFailure = 'offline' | 'throttled' | 'noRoute' | 'timeout';

export type LocationAccess = 'notAsked' | 'denied' | 'whileInUse' | 'always';

export interface PermissionStatus {
  location: LocationAccess;
  isLocationPrecise: boolean;
  notifications: 'notAsked' | 'denied' | 'granted';
  isTimeSensitiveOn: boolean;
}

export type PermissionStep = 'whileInUse' | 'always' | 'notifications';

/** Kilometres, 100 m and 10 m. */
export type FixAccuracy = 'coarse' | 'near' | 'exact';

export interface Regional {
  /** An IANA name, such as America/New_York. */
  timeZone: string;
  /** A BCP 47 language and region, such as en-GB. */
  locale: string;
  uses24HourClock: boolean;
}

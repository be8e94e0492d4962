import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen reads this file alone, so it repeats the shapes that it needs.
// Every instant is in epoch milliseconds.

type NativePlace = { name: string; address: string; lat: number; lng: number };

type NativePermissionStatus = {
  location: 'notAsked' | 'denied' | 'whileInUse' | 'always';
  isLocationPrecise: boolean;
  notifications: 'notAsked' | 'denied' | 'granted';
  isTimeSensitiveOn: boolean;
  alarms: 'unavailable' | 'notAsked' | 'denied' | 'granted';
};

type NativeAlert = {
  id: string;
  isPending: boolean;
  /** As given to scheduleAlert. Missing on an alert that release 1.0 set. */
  fireAt?: number;
  body: string;
};

type NativeRegional = {
  timeZone: string;
  locale: string;
  uses24HourClock: boolean;
};

export interface Spec extends TurboModule {
  // Maps calls reject with the code timeout, throttled, notFound or offline.
  findPlaces(
    text: string,
    nearLat: number | null,
    nearLng: number | null,
  ): Promise<NativePlace[]>;
  describePoint(
    lat: number,
    lng: number,
  ): Promise<{ name: string; address: string }>;
  fetchDriveSeconds(
    fromLat: number,
    fromLng: number,
    toLat: number,
    toLng: number,
    arriveBy: number | null,
  ): Promise<number>;

  scheduleAlert(
    identifier: string,
    fireAt: number,
    title: string,
    body: string,
    isTimeSensitive: boolean,
    /** Adds the "On my way" button, which sends this id as a voice request. */
    onMyWayTripId: string | null,
  ): Promise<void>;
  /** Removes them whether pending or delivered. */
  removeAlerts(identifiers: string[]): Promise<void>;
  listAlerts(): Promise<NativeAlert[]>;

  // Alarm ids are UUIDs in lower case. Before iOS 26.1 the list is empty and scheduling rejects.
  scheduleAlarm(uuid: string, fireAt: number, title: string): Promise<void>;
  cancelAlarm(uuid: string): Promise<void>;
  listAlarms(): Promise<string[]>;

  runningActivityTripId(): Promise<string | null | undefined>;
  startActivity(tripId: string, stateJson: string): Promise<boolean>;
  updateActivity(stateJson: string): Promise<boolean>;
  endActivities(): Promise<void>;

  setRelaunchOnMove(isOn: boolean): Promise<void>;

  beginBackgroundTask(name: string): void;
  /** Does nothing for a task that iOS has already ended. */
  endBackgroundTask(name: string): void;

  readPermissions(): Promise<NativePermissionStatus>;
  requestLocation(isAlways: boolean): Promise<void>;
  requestNotifications(): Promise<void>;
  requestAlarms(): Promise<void>;
  readonly onPermissionsChange: CodegenTypes.EventEmitter<void>;

  readRegional(): NativeRegional;
  readonly onRegionalChange: CodegenTypes.EventEmitter<void>;

  /** Hands over each waiting request once. */
  takeVoiceRequests(): Promise<{ id: string; json: string }[]>;
  /** Null means that the app has no answer. */
  answerVoiceRequest(requestId: string, replyJson: string | null): void;
  readonly onVoiceRequest: CodegenTypes.EventEmitter<void>;

  makeUuid(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeaveTimePhone');

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen reads this file alone, so it repeats the shapes that it needs.
// Every instant is in epoch milliseconds.

type NativePlace = { name: string; address: string; lat: number; lng: number };

type NativeGrants = {
  location: 'notAsked' | 'denied' | 'whileInUse' | 'always';
  isLocationPrecise: boolean;
  notifications: 'notAsked' | 'denied' | 'granted';
  isTimeSensitiveOn: boolean;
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
  ): Promise<void>;
  removePendingAlerts(identifiers: string[]): Promise<void>;
  removeDeliveredAlerts(identifiers: string[]): Promise<void>;
  listPendingAlerts(): Promise<string[]>;
  listDeliveredAlerts(): Promise<string[]>;

  runningActivityTripId(): Promise<string | null | undefined>;
  startActivity(tripId: string, stateJson: string): Promise<boolean>;
  updateActivity(stateJson: string): Promise<void>;
  endActivities(): Promise<void>;

  setRelaunchOnMove(isOn: boolean): Promise<void>;

  readGrants(): Promise<NativeGrants>;
  askForLocation(isAlways: boolean): Promise<void>;
  askForNotifications(): Promise<void>;
  readonly onGrantsChange: CodegenTypes.EventEmitter<void>;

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

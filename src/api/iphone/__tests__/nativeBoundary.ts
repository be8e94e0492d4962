import type { Spec } from '../specs/NativePhone';

type EventName = Extract<keyof Spec, `on${string}`>;

const listeners = new Set<{ name: EventName; run: () => unknown }>();

const emitter = (name: EventName) => (run: () => unknown) => {
  const listener = { name, run };
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Stands where the Objective-C++ module is. */
export const native = {
  findPlaces: jest.fn(),
  describePoint: jest.fn(),
  fetchDriveSeconds: jest.fn(),
  scheduleAlert: jest.fn(),
  removeAlerts: jest.fn(),
  listAlerts: jest.fn(),
  scheduleAlarm: jest.fn(),
  cancelAlarm: jest.fn(),
  listAlarms: jest.fn(),
  requestAlarms: jest.fn(),
  beginBackgroundTask: jest.fn(),
  endBackgroundTask: jest.fn(),
  runningActivityTripId: jest.fn(),
  startActivity: jest.fn(),
  updateActivity: jest.fn(),
  endActivities: jest.fn(),
  setRelaunchOnMove: jest.fn(),
  readPermissions: jest.fn(),
  requestLocation: jest.fn(),
  requestNotifications: jest.fn(),
  readRegional: jest.fn(),
  takeVoiceRequests: jest.fn(),
  answerVoiceRequest: jest.fn(),
  makeUuid: jest.fn(),
  onPermissionsChange: emitter('onPermissionsChange'),
  onRegionalChange: emitter('onRegionalChange'),
  onVoiceRequest: emitter('onVoiceRequest'),
} satisfies Record<Exclude<keyof Spec, 'getConstants'>, unknown>;

export default native;

export function fireNativeEvent(name: EventName) {
  [...listeners].filter(each => each.name === name).forEach(({ run }) => run());
}

/** What a rejected native promise looks like in JavaScript. */
export const nativeError = (code: string) =>
  Object.assign(new Error('Native failure'), { code });

export const settle = () => new Promise(resolve => setTimeout(resolve, 0));

beforeEach(() => {
  listeners.clear();
  Object.values(native)
    .filter(jest.isMockFunction)
    .forEach(method => (method as jest.Mock).mockReset());
});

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
  removePendingAlerts: jest.fn(),
  removeDeliveredAlerts: jest.fn(),
  listPendingAlerts: jest.fn(),
  listDeliveredAlerts: jest.fn(),
  runningActivityTripId: jest.fn(),
  startActivity: jest.fn(),
  updateActivity: jest.fn(),
  endActivities: jest.fn(),
  setRelaunchOnMove: jest.fn(),
  readGrants: jest.fn(),
  askForLocation: jest.fn(),
  askForNotifications: jest.fn(),
  readRegional: jest.fn(),
  takeVoiceRequests: jest.fn(),
  answerVoiceRequest: jest.fn(),
  makeUuid: jest.fn(),
  onGrantsChange: emitter('onGrantsChange'),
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

import type { AppProcess } from '../appProcess';

/** What NativeEventEmitter asks of a module, for one that sends no event. */
export const silentEmitter = { addListener() {}, removeListeners() {} };

/** The modules of React Native's own that a launch with no window uses. */
export function createReactNativeModules(app: AppProcess) {
  const { clock, faults } = app.device;
  const launchedAt = clock.now();
  return {
    AppState: {
      getConstants: () => ({ initialAppState: 'background' }),
      getCurrentAppState: (reply: (state: object) => void) =>
        void app.call(() => reply({ app_state: 'background' })),
      ...silentEmitter,
    },
    ExceptionsManager: {
      reportException: ({ message }: { message: string }) =>
        faults.push(message),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => clock.now() - launchedAt },
    // A flag with no native value takes its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { get: () => () => undefined },
    ),
    PlatformConstants: {
      getConstants: () => ({
        systemName: 'iOS',
        osVersion: '26.1',
        interfaceIdiom: 'phone',
        isTesting: false,
      }),
    },
  };
}

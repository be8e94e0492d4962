import type { EventEmitter } from 'node:events';
import { createContext, runInContext, type Script } from 'node:vm';
import type { AppProcess } from './appProcess';
import { createLocationModule } from './modules/location';
import { createPhoneModule } from './modules/phone';
import { createReactNativeModules, silentEmitter } from './modules/reactNative';
import { createStorageModule } from './modules/storage';

const WARNING_LEVEL = 2;

function createTimers(app: AppProcess) {
  const cancels = new Map<number, () => void>();
  return {
    setTimeout(run: () => void, ms = 0) {
      const id = cancels.size + 1;
      cancels.set(id, app.after(ms, run));
      return id;
    },
    clearTimeout: (id: number) => cancels.get(id)?.(),
  };
}

const virtualDate = (RealDate: DateConstructor, now: () => number) =>
  new Proxy(RealDate, {
    construct: (target, args) =>
      Reflect.construct(target, args.length > 0 ? args : [now()]),
    get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
  });

/** Runs the bundle with only the globals that React Native's host installs. */
export function runBundle(
  bundle: Script,
  app: AppProcess,
  phoneEvents: EventEmitter,
) {
  const { clock, faults } = app.device;
  const callableModules = new Map<string, () => Pick<EventEmitter, 'emit'>>();
  const emit = (event: string, body: object) =>
    callableModules.get('RCTDeviceEventEmitter')?.().emit(event, body);

  const context = createContext({
    ...createTimers(app),
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: callableModules.set.bind(callableModules),
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LEVEL) faults.push(message);
    },
    nativeModuleProxy: {
      ...createReactNativeModules(app),
      LeaveTimePhone: createPhoneModule(app, phoneEvents),
      RNAsyncStorage: createStorageModule(app),
      // Loaded at launch, but read only from a screen.
      RNCClipboard: silentEmitter,
      RNFusedLocation: createLocationModule(app, emit),
    },
  });
  context.Date = virtualDate(runInContext('Date', context), () => clock.now());
  bundle.runInContext(context);
}

import type { Unsubscribe } from '../api/ports';
import { SECOND } from '../core/time/units';
import type { RuntimeStore } from './runtimeStore';
import { withTimeout } from './timeout';

/** Local calls answer in milliseconds; one that takes this long has hung. */
const CALL_LIMIT = 5 * SECOND;
const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 30 * SECOND;

/** Puts a time limit on a call to a port. */
export type Guard = <T>(call: Promise<T>) => Promise<T>;

export interface Reconciler {
  /** Runs now, or once more after the run in progress. Resolves when idle, even if it failed. */
  run(): Promise<void>;
  /** Runs without trusting what was last told to the port. */
  recheck(): void;
}

interface ReconcilerOptions {
  /** Brings one port in line with the state. Doing it twice must change nothing. */
  reconcile(guard: Guard): Promise<void>;
  /** Drops what is believed about the port: a call failed, or landed after it was given up. */
  forget?(): void;
}

/** Each port has its own, so a slow or failing one holds up no other. */
export function createReconciler(
  { phone: { clock }, pendingSyncs }: RuntimeStore,
  { reconcile, forget }: ReconcilerOptions,
): Reconciler {
  let idle = Promise.resolve();
  let isRunning = false;
  let isQueued = false;
  let isDoubted = false;
  let failures = 0;
  let cancelRetry: Unsubscribe | undefined;
  let markSynced: (() => void) | undefined;

  const guard: Guard = call => withTimeout(clock, CALL_LIMIT, call, recheck);

  function markPending() {
    const sync = new Promise<void>(resolve => (markSynced = resolve));
    pendingSyncs.add(sync);
    void sync.then(() => pendingSyncs.delete(sync));
  }

  async function drain() {
    isRunning = true;
    cancelRetry?.();
    if (failures === 0) markPending();
    while (isQueued) {
      isQueued = false;
      if (isDoubted) forget?.();
      isDoubted = false;
      try {
        await reconcile(guard);
        failures = 0;
      } catch {
        failures++;
        isDoubted = true;
      }
    }
    isRunning = false;
    if (failures === 0) return markSynced?.();
    const delay = Math.min(FIRST_RETRY * 2 ** (failures - 1), SLOWEST_RETRY);
    cancelRetry = clock.after(delay, run);
  }

  function run() {
    isQueued = true;
    if (!isRunning) idle = drain();
    return idle;
  }

  function recheck() {
    isDoubted = true;
    void run();
  }

  return { run, recheck };
}

import type { Clock, Unsubscribe } from '../api/ports';
import { SECOND } from '../core/time/units';
import { withTimeout } from './timeout';

/** Local calls answer in milliseconds; one that takes this long has hung. */
const CALL_LIMIT = 5 * SECOND;
const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 30 * SECOND;

/** Puts a time limit on a call to a port. */
export type Guard = <T>(call: Promise<T>) => Promise<T>;

export interface Reconciler {
  /** Serves now, or once more after the run in progress. Resolves when idle, even if it failed. */
  run(): Promise<void>;
  /** Serves without trusting what was last told to the port. */
  recheck(): void;
}

interface ReconcilerOptions {
  /** Brings one port in line with the state. Doing it twice must change nothing. */
  reconcile(guard: Guard): Promise<void>;
  /** Drops what is believed about the port: a call failed, or landed after it was given up. */
  forget?(): void;
}

/** Each port has a reconciler of its own, so a slow or failing one holds up no other. */
export function createReconciler(
  clock: Clock,
  { reconcile, forget }: ReconcilerOptions,
): Reconciler {
  let idle = Promise.resolve();
  let isRunning = false;
  let isWanted = false;
  let isDoubted = false;
  let failures = 0;
  let stopRetry: Unsubscribe | undefined;

  const guard: Guard = call => withTimeout(clock, CALL_LIMIT, call, recheck);

  async function drain() {
    isRunning = true;
    stopRetry?.();
    while (isWanted) {
      isWanted = false;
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
    if (failures > 0) {
      const delay = Math.min(FIRST_RETRY * 2 ** (failures - 1), SLOWEST_RETRY);
      stopRetry = clock.after(delay, run);
    }
  }

  function run() {
    isWanted = true;
    if (!isRunning) idle = drain();
    return idle;
  }

  function recheck() {
    isDoubted = true;
    void run();
  }

  return { run, recheck };
}

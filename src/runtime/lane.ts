import type { Clock, Stop } from '../api/ports';
import { SECOND } from '../core/time/units';
import { withinTime } from './timeLimit';

/** Local calls answer in milliseconds; one that takes this long has hung. */
const CALL_LIMIT = 5 * SECOND;
const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 30 * SECOND;

/** Puts a time limit on a call to a port. */
export type Guard = <T>(call: Promise<T>) => Promise<T>;

export interface Lane {
  /** Serves now, or once more after the run in progress. Resolves when idle, even if it failed. */
  serve(): Promise<void>;
  /** Serves without trusting what was last told to the port. */
  recheck(): void;
}

interface LaneWork {
  /** Brings one port in line with the state. Doing it twice must change nothing. */
  reconcile(guard: Guard): Promise<void>;
  /** Drops what is believed about the port: a call failed, or landed after it was given up. */
  forget?(): void;
}

/** Each port has a lane of its own, so a slow or failing one holds up no other. */
export function createLane(
  clock: Clock,
  { reconcile, forget }: LaneWork,
): Lane {
  let idle = Promise.resolve();
  let isRunning = false;
  let isWanted = false;
  let isDoubted = false;
  let failures = 0;
  let stopRetry: Stop | undefined;

  const guard: Guard = call => withinTime(clock, CALL_LIMIT, call, recheck);

  async function run() {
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
      stopRetry = clock.after(delay, serve);
    }
  }

  function serve() {
    isWanted = true;
    if (!isRunning) idle = run();
    return idle;
  }

  function recheck() {
    isDoubted = true;
    void serve();
  }

  return { serve, recheck };
}

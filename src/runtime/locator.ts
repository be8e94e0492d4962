import {
  isGoodOrigin,
  isOutOfOrder,
  isPossibleFix,
  servesAsOrigin,
} from '../core/fixes';
import type { Fix, FixAccuracy } from '../core/model';
import { isLocationAllowed, isLocationPrecise } from '../core/permissions';
import { watchAccuracy } from '../core/schedule';
import { SECOND } from '../core/time/units';
import { inBackgroundTask } from './backgroundTask';
import { createReconciler } from './reconciler';
import type { RuntimeStore } from './runtimeStore';
import { waitAtMost } from './timeout';

const FINEST_FIRST: readonly FixAccuracy[] = ['exact', 'near', 'coarse'];
/** After this a vague fix will do. */
const GOOD_FIX_LIMIT = 3 * SECOND;
/** A one-off fix can take 10 s. */
const ANY_FIX_LIMIT = 12 * SECOND;

type FixTest = (fix: Fix) => boolean;

/** Owns the one position watch, for the trip and for whoever needs a position now. */
export function createLocator(store: RuntimeStore) {
  const { positioning, clock } = store.phone;
  const holds: FixAccuracy[] = [];
  const waiters = new Set<(fix: Fix) => void>();
  let applied: FixAccuracy | null = null;
  /** From the watch that is running. */
  let watchFix: Fix | null = null;
  let lastKnown: Fix | null = null;

  const isPrecise = () => isLocationPrecise(store.state.permissionStatus);
  const isOrigin: FixTest = fix =>
    servesAsOrigin(fix, isPrecise(), store.now());

  function wanted() {
    const forTrip = watchAccuracy(store.state, store.now());
    if (holds.length === 0 || !isLocationAllowed(store.state.permissionStatus))
      return forTrip;
    return (
      FINEST_FIRST.find(
        accuracy => accuracy === forTrip || holds.includes(accuracy),
      ) ?? null
    );
  }

  function apply(accuracy: FixAccuracy | null) {
    positioning.setAccuracy(accuracy);
    applied = accuracy;
    if (accuracy === null) watchFix = null;
  }

  const reconciler = createReconciler(store, {
    async reconcile() {
      const accuracy = wanted();
      if (accuracy === applied) return;
      // The watch is what keeps the app running, and an ending has more to clear up.
      return accuracy === null
        ? inBackgroundTask(store, () => apply(null))
        : apply(accuracy);
    },
  });
  store.watch(wanted, reconciler.run);

  positioning.onFix(fix => {
    if (
      applied === null ||
      !isPossibleFix(fix) ||
      isOutOfOrder(watchFix, fix, store.now())
    )
      return;
    watchFix = lastKnown = fix;
    store.dispatch({ type: 'fixReceived', fix });
    waiters.forEach(offer => offer(fix));
  });

  async function firstFix(
    passes: FixTest,
    limitMs: number,
  ): Promise<Fix | null> {
    if (wanted() === null) return null;
    if (watchFix && passes(watchFix)) return watchFix;
    let offer = (_fix: Fix) => {};
    const found = new Promise<Fix>(resolve => {
      offer = fix => passes(fix) && resolve(fix);
      waiters.add(offer);
      if (watchFix) positioning.requestFix();
    });
    return waitAtMost(clock, limitMs, found).finally(() =>
      waiters.delete(offer),
    );
  }

  return {
    /** Of any age: enough to aim a search. */
    lastKnown: () => lastKnown,

    /** Keeps the watch running, at least this accurately, until the work is done. */
    async whileWatching<T>(
      accuracy: FixAccuracy,
      work: () => Promise<T>,
    ): Promise<T> {
      holds.push(accuracy);
      void reconciler.run();
      try {
        return await work();
      } finally {
        holds.splice(holds.indexOf(accuracy), 1);
        void reconciler.run();
      }
    },

    /** The first fix that serves as an origin. */
    anyFix: () => firstFix(isOrigin, ANY_FIX_LIMIT),

    /** The first good fix that `serves`; failing that, any that does. */
    bestFix: async (serves = isOrigin) =>
      (await firstFix(
        fix => serves(fix) && isGoodOrigin(fix, isPrecise()),
        GOOD_FIX_LIMIT,
      )) ?? firstFix(serves, ANY_FIX_LIMIT - GOOD_FIX_LIMIT),
  };
}

export type Locator = ReturnType<typeof createLocator>;

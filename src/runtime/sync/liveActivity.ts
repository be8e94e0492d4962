import { activityStateOf, activityStep } from '../../core/activity';
import { createReconciler, type Guard, type Reconciler } from '../reconciler';
import type { RuntimeStore } from '../runtimeStore';

interface Shown {
  tripId: string | null;
  /** What it was last given. Null once ended; missing while unknown. */
  content?: string | null;
}

const NONE: Shown = { tripId: null, content: null };

export function syncLiveActivity(store: RuntimeStore): Reconciler {
  const { liveActivity } = store.phone;
  let shown: Shown | null = null;
  let isEnabled = true;

  const nextStep = () =>
    activityStep(store.state, shown?.tripId ?? null, store.now());

  async function end(guard: Guard) {
    if (shown?.content !== null) await guard(liveActivity.end());
    shown = NONE;
  }

  async function reconcile(guard: Guard): Promise<void> {
    shown ??= { tripId: await guard(liveActivity.runningTripId()) };
    const [step, trip] = [nextStep(), store.trip];
    if (step === 'end' || !trip) return end(guard);

    const state = activityStateOf(trip);
    const next = { tripId: trip.id, content: JSON.stringify(state) };
    const note = (
      type: 'activityStarted' | 'activityUpdated' | 'activityDismissed',
    ) => {
      if (store.trip?.id === trip.id) store.dispatch({ type });
    };
    switch (step) {
      case 'dismiss':
        return note('activityDismissed');
      case 'adopt':
        return note('activityStarted');
      case 'start':
        isEnabled &&= await guard(liveActivity.start(trip.id, state));
        if (!isEnabled) return end(guard);
        shown = next;
        return note('activityStarted');
      case 'update':
        if (
          shown.content !== next.content &&
          !(await guard(liveActivity.update(state)))
        ) {
          shown = { tripId: null };
          return void reconciler.run();
        }
        shown = next;
        return note('activityUpdated');
    }
  }

  const reconciler = createReconciler(store, {
    reconcile,
    forget() {
      shown = null;
      isEnabled = true;
    },
  });
  // The user may have swiped it away since the app last looked, so look before anything else.
  for (const hasUserActed of [
    () => store.state.isForeground,
    () => store.state.running?.tracking.isActivityRequested,
  ]) {
    store.watch(
      hasUserActed,
      () => store.trip && hasUserActed() && reconciler.recheck(),
    );
  }
  store.watch(() => store.trip, reconciler.run);
  store.watch(nextStep, reconciler.run);
  void reconciler.run();
  return reconciler;
}

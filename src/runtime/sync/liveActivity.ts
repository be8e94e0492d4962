import {
  activityStateOf,
  hasActivityRunOut,
  wasActivityDismissed,
} from '../../core/activity';
import type { RunningTrip } from '../../core/model';
import type { RuntimeStore } from '../runtimeStore';
import { createReconciler, type Guard, type Reconciler } from '../reconciler';

export function syncLiveActivity(store: RuntimeStore): Reconciler {
  const { liveActivity, clock } = store.phone;
  /** What the phone shows for which trip; no content means no activity. Null when unknown. */
  let shown: { tripId: string | undefined; content?: string } | null = null;
  let lastSavedAt = store.trip?.savedAt;

  async function update(trip: RunningTrip, guard: Guard) {
    const state = activityStateOf(trip);
    const content = JSON.stringify(state);
    if (content !== shown?.content) await guard(liveActivity.update(state));
    shown = { tripId: trip.id, content };
  }

  function noteStart(trip: RunningTrip) {
    if (store.trip?.id === trip.id) store.dispatch({ type: 'activityStarted' });
  }

  async function adoptOrStart(trip: RunningTrip, guard: Guard) {
    // A save in the background comes from Siri, which is allowed to start one.
    const mayStart = store.state.isForeground || trip.savedAt !== lastSavedAt;
    lastSavedAt = trip.savedAt;
    shown = null;

    const runningTripId = await guard(liveActivity.runningTripId());
    if (store.trip?.id !== trip.id) return;
    if (runningTripId === trip.id) {
      if (trip.activityStartedAt === null) noteStart(trip);
      return update(trip, guard);
    }

    const isDismissed = wasActivityDismissed(trip, store.now());
    if (isDismissed && !trip.isActivityDismissed)
      store.dispatch({ type: 'activityDismissed' });
    const state = activityStateOf(trip);
    if (
      mayStart &&
      !isDismissed &&
      (await guard(liveActivity.start(trip.id, state)))
    ) {
      shown = { tripId: trip.id, content: JSON.stringify(state) };
      return noteStart(trip);
    }
    // One that ran out lingers with its last leave time, which may now be wrong.
    await guard(liveActivity.end());
    shown = { tripId: trip.id };
  }

  const mayRenew = (trip: RunningTrip) =>
    store.state.isForeground &&
    shown?.content !== undefined &&
    hasActivityRunOut(trip, store.now());

  async function reconcile(guard: Guard) {
    const { trip } = store;
    const isKnown = shown !== null && shown.tripId === trip?.id;
    if (!trip) {
      if (!isKnown) await guard(liveActivity.end());
      shown = { tripId: undefined };
    } else if (!isKnown || mayRenew(trip)) {
      await adoptOrStart(trip, guard);
    } else if (shown?.content) {
      await update(trip, guard);
    }
  }

  const reconciler = createReconciler(clock, {
    reconcile,
    forget() {
      shown = null;
    },
  });
  store.follow(() => store.trip, reconciler.run);
  store.follow(
    () => store.state.isForeground,
    () => store.trip && store.state.isForeground && reconciler.recheck(),
  );
  void reconciler.run();
  return reconciler;
}

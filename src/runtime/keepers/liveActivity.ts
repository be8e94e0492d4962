import {
  activityStateOf,
  hasActivityRunOut,
  wasActivityDismissed,
} from '../../core/activity';
import type { RunningTrip } from '../../core/model';
import type { Hub } from '../hub';
import { createLane, type Guard, type Lane } from '../lane';

export function keepLiveActivity(hub: Hub): Lane {
  const { liveActivity, clock } = hub.phone;
  /** What the phone shows for which trip; no content means no activity. Null when unknown. */
  let shown: { tripId: string | undefined; content?: string } | null = null;
  let lastSavedAt = hub.trip?.savedAt;

  async function update(trip: RunningTrip, guard: Guard) {
    const state = activityStateOf(trip);
    const content = JSON.stringify(state);
    if (content !== shown?.content) await guard(liveActivity.update(state));
    shown = { tripId: trip.id, content };
  }

  function noteStart(trip: RunningTrip) {
    if (hub.trip?.id === trip.id) hub.dispatch({ type: 'activityStarted' });
  }

  async function adoptOrStart(trip: RunningTrip, guard: Guard) {
    // A save in the background comes from Siri, which is allowed to start one.
    const mayStart = hub.state.isForeground || trip.savedAt !== lastSavedAt;
    lastSavedAt = trip.savedAt;
    shown = null;

    const runningTripId = await guard(liveActivity.runningTripId());
    if (hub.trip?.id !== trip.id) return;
    if (runningTripId === trip.id) {
      if (trip.activityStartedAt === null) noteStart(trip);
      return update(trip, guard);
    }

    const isDismissed = wasActivityDismissed(trip, hub.now());
    if (isDismissed && !trip.isActivityDismissed)
      hub.dispatch({ type: 'activityDismissed' });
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
    hub.state.isForeground &&
    shown?.content !== undefined &&
    hasActivityRunOut(trip, hub.now());

  async function reconcile(guard: Guard) {
    const { trip } = hub;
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

  const lane = createLane(clock, {
    reconcile,
    forget() {
      shown = null;
    },
  });
  hub.follow(() => hub.trip, lane.serve);
  hub.follow(
    () => hub.state.isForeground,
    () => hub.trip && hub.state.isForeground && lane.recheck(),
  );
  void lane.serve();
  return lane;
}

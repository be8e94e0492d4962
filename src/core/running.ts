import { withActivityRequested } from './activity';
import { isReminderDue } from './alerts/reminders';
import { stallsAt } from './departure';
import type { TripEvent } from './events';
import { withFix } from './movement';
import { markNotLeft, markOnMyWay, withdrawDeparture } from './onTheWay';
import { isLocationPrecise } from './permissions';
import { withCurrentPhase } from './phases';
import { withoutWildFix, withTrafficReport } from './recalculation';
import type { PlannerState } from './state';
import {
  atPhaseStart,
  type Running,
  trackingFor,
  withTracking,
} from './tracking';

/** After the clock is set back, what is known about the last minutes lies in the future. */
function withSoundClock(running: Running, now: number): Running {
  const { trip, tracking } = running;
  return (tracking.lastAttemptAt ?? now) > now
    ? { trip, tracking: trackingFor(trip, null) }
    : running;
}

const withoutStalledDeparture = (running: Running, now: number) =>
  stallsAt(running, now) <= now ? withdrawDeparture(running, now) : running;

function withPhase(running: Running, now: number): Running {
  if (running.trip.state === 'onMyWay') return running;
  const trip = withCurrentPhase(running.trip, now);
  return trip === running.trip
    ? running
    : { trip, tracking: atPhaseStart(running.tracking, now) };
}

const withReminder = (running: Running, now: number): Running =>
  isReminderDue(running, now)
    ? { ...running, trip: { ...running.trip, reminderAt: now } }
    : running;

const CATCH_UP_STEPS = [
  withSoundClock,
  withoutWildFix,
  withoutStalledDeparture,
  withPhase,
  withReminder,
];

/** The same object if nothing has fallen due. */
export const catchUpTrip = (running: Running, now: number) =>
  CATCH_UP_STEPS.reduce((caughtUp, step) => step(caughtUp, now), running);

export function applyTripEvent(
  running: Running,
  event: TripEvent,
  { permissionStatus, isForeground }: PlannerState,
  now: number,
): Running {
  const { trip, tracking } = running;
  switch (event.type) {
    case 'fixReceived':
      return withFix(
        running,
        event.fix,
        isLocationPrecise(permissionStatus),
        now,
      );
    case 'recalculationStarted':
      return withTracking(running, {
        lastAttemptAt: now,
        isRecalculating: true,
        isTriggered: false,
      });
    case 'recalculationAbandoned':
      return tracking.isRecalculating
        ? withTracking(running, { isRecalculating: false, isTriggered: true })
        : running;
    case 'recalculationEnded':
      return withTrafficReport(running, event.question, event.report, now);
    case 'markedOnMyWay':
      return markOnMyWay(
        isForeground ? withActivityRequested(running) : running,
        now,
      );
    case 'markedNotLeft':
      return markNotLeft(running, now);
    case 'activityStarted':
      return {
        trip: { ...trip, activityStartedAt: now },
        tracking: { ...tracking, isActivityRequested: false },
      };
    case 'activityUpdated':
      return withTracking(running, { isActivityRequested: false });
    case 'activityDismissed':
      return { trip: { ...trip, isActivityDismissed: true }, tracking };
  }
}

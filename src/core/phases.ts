import { isAhead, isReadyAlertSkipped } from './alerts/times';
import type { AlertTimes, Phase, RunningTrip, TripInPhase } from './model';
import { shownTimes } from './shownTimes';

/** A phase begins with its alert, so the colour and the alerts cannot disagree. */
export function phaseAt(alerts: AlertTimes, now: number): Phase {
  if (!isAhead(alerts.leaveAlertAt, now)) return 'leave';
  return isAhead(alerts.readyAlertAt, now) ? 'relax' : 'getReady';
}

/** The same object if the phase has not changed. */
export function withCurrentPhase(trip: TripInPhase, now: number): TripInPhase {
  const state = phaseAt(trip, now);
  if (state === trip.state) return trip;
  const neverRang = trip.state === 'relax' && isReadyAlertSkipped(trip);
  return { ...trip, state, readyAlertAt: neverRang ? null : trip.readyAlertAt };
}

/** The stretch of time that the countdown and its ring run through. */
export function phaseSpan(trip: RunningTrip): { from: number; to: number } {
  if (trip.state === 'onMyWay')
    return { from: trip.departedAt, to: trip.etaAt };
  const { readyAt, leaveAt } = shownTimes(trip);
  switch (trip.state) {
    case 'relax':
      return { from: trip.savedAt, to: readyAt };
    case 'getReady':
      return { from: readyAt, to: leaveAt };
    case 'leave':
      return { from: leaveAt, to: trip.deadline };
  }
}

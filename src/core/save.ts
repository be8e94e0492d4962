import {
  alertsAfterSave,
  isLeaveAlertOwed,
  NO_ALERTS,
  trailingLeaveAlertAt,
} from './alerts/times';
import { etaLeavingAt } from './eta';
import { leaveTimes } from './leaveTime';
import type {
  CreatedVia,
  Drive,
  FoundPlace,
  RunningTrip,
  TripInPhase,
  TripOnTheWay,
} from './model';
import { withFix } from './movement';
import { isLocationPrecise } from './permissions';
import { phaseAt } from './phases';
import { withVisit } from './proximity';
import type { Quote } from './quote';
import type { PlannerState } from './state';
import { type Running, trackingFor } from './tracking';
import { goesTo } from './trip';

/** What the user chooses. */
export interface TripPlan {
  destination: FoundPlace;
  deadline: number;
  bufferMin: number;
  warningMin: number;
  hasAlarm: boolean;
  createdVia: CreatedVia;
}

export interface Save {
  /** The running trip's id makes it an edit. */
  id: string;
  plan: TripPlan;
  drive: Drive;
  quote: Quote;
  askedAt: number;
  /** Siri will say the result. */
  isSpoken: boolean;
}

export function plannedTrip(
  { id, plan, drive }: Pick<Save, 'id' | 'plan' | 'drive'>,
  edited: RunningTrip | null,
  isAttended: boolean,
  now: number,
): TripInPhase {
  const { destination, deadline, bufferMin, warningMin, hasAlarm } = plan;
  const kept = edited && goesTo(edited, destination) ? edited : null;
  const times = leaveTimes(plan, drive.driveSec);
  const alerts = alertsAfterSave(edited ?? NO_ALERTS, times, isAttended, now);
  return {
    id,
    createdVia: (edited ?? plan).createdVia,
    destinationName: destination.name,
    destinationAddress: destination.address,
    destLat: destination.lat,
    destLng: destination.lng,
    deadline,
    bufferMin,
    warningMin,
    hasAlarm,
    ...drive,
    ...times,
    ...alerts,
    state: phaseAt(alerts, now),
    savedAt: now,
    leaveShiftMin: 0,
    reminderAt: edited?.reminderAt ?? null,
    proximity: kept?.proximity ?? 'away',
    hasBeenAway: kept?.hasBeenAway ?? false,
    hasBeenFar: kept?.hasBeenFar ?? false,
    activityStartedAt: edited?.activityStartedAt ?? null,
    isActivityDismissed: false,
  };
}

/** Only a leave alert that is still owed is taken afresh. */
function stillOnTheWay(
  planned: TripInPhase,
  before: TripOnTheWay,
  { drive, quote }: Save,
  now: number,
): TripOnTheWay {
  const { state, departedAt, isNoticed, readyAlertAt, leaveAlertAt } = before;
  const etaAt =
    drive === quote.question.known ? before.etaAt : etaLeavingAt(drive, now);
  const trip = {
    ...planned,
    ...(!isLeaveAlertOwed(before, now) && { readyAlertAt, leaveAlertAt }),
    state,
    departedAt,
    isNoticed,
    etaAt,
  };
  return { ...trip, leaveAlertAt: trailingLeaveAlertAt(trip, false, now) };
}

/** A new trip, or the edited one with its phase and alerts taken afresh. */
export function savedTrip(
  state: PlannerState,
  save: Save,
  now: number,
): Running {
  const { fix, failure } = save.quote;
  const edited = state.running?.trip.id === save.id ? state.running : null;
  // What is known about the journey holds as long as the destination does.
  const kept =
    edited && goesTo(edited.trip, save.plan.destination) ? edited : null;

  const isAttended = save.isSpoken || state.isForeground;
  const planned = plannedTrip(save, edited && edited.trip, isAttended, now);
  const trip =
    kept?.trip.state === 'onMyWay'
      ? stillOnTheWay(planned, kept.trip, save, now)
      : planned;
  const tracking = {
    ...trackingFor(trip, save.askedAt),
    ...(kept && {
      fix: kept.tracking.fix,
      trail: kept.tracking.trail,
      stays: kept.tracking.stays,
      driveAtDeparture: kept.tracking.driveAtDeparture,
    }),
    failure,
    isSpoken: save.isSpoken,
    isActivityRequested: true,
  };
  return fix && !kept
    ? withFix(
        { trip: withVisit(trip, fix), tracking },
        fix,
        isLocationPrecise(state.permissionStatus),
        now,
      )
    : { trip, tracking };
}

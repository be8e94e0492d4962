import type { VoiceReply } from '../../api/ports';
import { minutesLate, shownEta } from '../../core/eta';
import type { RunningTrip } from '../../core/model';
import { FURTHEST_DEADLINE } from '../../core/thresholds';
import { DAY } from '../../core/time/units';
import { momentText, spokenMinutes } from '../../core/time/wording';
import type { RecalculationFailure } from '../../core/traffic';
import type { DeadlineError } from '../../core/validation';
import { isLocationAllowed } from '../../core/permissions';
import type { Snapshot } from '../../runtime';

export const say = (speech: string): VoiceReply => ({ kind: 'done', speech });

export const NO_TRIP = say('No trip is running');
export const NO_STORAGE = say(
  "I can't read your trips right now. Unlock your iPhone and open Leave Time.",
);
export const OVERTAKEN = say(
  "Another trip was being saved just now, so I haven't started this one.",
);

export const askToReplace = (running: RunningTrip): VoiceReply => ({
  kind: 'confirm',
  speech: `You have a trip to ${running.destinationName} running. Replace it?`,
  replaceTripId: running.id,
});

export const askPlaceAgain = (problem: string): VoiceReply => ({
  kind: 'askAgain',
  field: 'place',
  speech: `${problem} Where to?`,
});

const DEADLINE_PROBLEMS: Record<DeadlineError, string> = {
  missing: "I didn't get the time.",
  past: 'That time has already passed.',
  tooFar: `That is more than ${FURTHEST_DEADLINE / DAY} days away.`,
};

export const askDeadlineAgain = (error: DeadlineError): VoiceReply => ({
  kind: 'askAgain',
  field: 'deadline',
  speech: `${DEADLINE_PROBLEMS[error]} By when?`,
});

export const sayMapsFailed = (failure: RecalculationFailure | null) =>
  say(
    failure === 'noRoute'
      ? "There's no driving route to that place, so I haven't started a trip."
      : "I can't reach Apple Maps, so I haven't started a trip. Check your connection.",
  );

export function sayNoPosition({ permissionStatus }: Snapshot) {
  if (!isLocationAllowed(permissionStatus))
    return say(
      "I need your location for that. Allow it in Leave Time's settings.",
    );
  if (!permissionStatus?.isLocationPrecise) {
    return say(
      'I need your precise location for that. Turn it on for Leave Time in Settings.',
    );
  }
  return say("I can't find where you are. Open Leave Time and try again.");
}

/** Nobody is looking at Home's notices, so the gravest one is spoken. */
function caveat({
  permissionStatus,
  isAlertRefused,
  isWriteFailing,
}: Snapshot): string {
  if (permissionStatus?.notifications !== 'granted') {
    return ' Notifications are off, so no alert will ring. Open Leave Time to turn them on.';
  }
  if (isAlertRefused)
    return " I couldn't set the alerts. Open Leave Time to check.";
  if (isWriteFailing)
    return " I couldn't store the trip. Open Leave Time to check.";
  return permissionStatus.location === 'always'
    ? ''
    : ' The time only updates while Leave Time is open.';
}

/** Names the place and the deadline, so that a mishearing shows. */
export function sayLeaveTime(
  trip: RunningTrip,
  snapshot: Snapshot,
  now: number,
) {
  const moment = (instant: number) =>
    momentText(instant, now, snapshot.regional);
  const goal = `to reach ${trip.destinationName} by ${moment(trip.deadline)}.`;
  const lateMin = minutesLate(trip, now);
  const lateness = lateMin ? ` You are ${spokenMinutes(lateMin)} late.` : '';
  const when = trip.state === 'leave' ? 'now' : `at ${moment(trip.leaveAt)}`;
  const fromHere =
    trip.driveSource === 'here'
      ? ' That moves earlier as you go further away.'
      : '';
  return say(`Leave ${when} ${goal}${lateness}${fromHere}${caveat(snapshot)}`);
}

export function sayOnTheWay(
  trip: RunningTrip,
  { regional }: Snapshot,
  now: number,
) {
  if (trip.state !== 'onMyWay')
    return say(`You are already at ${trip.destinationName}.`);
  const lateMin = minutesLate(trip, now);
  const verdict = lateMin ? `${spokenMinutes(lateMin)} late` : 'on time';
  return say(
    `You should reach ${trip.destinationName} at ${momentText(shownEta(trip.etaAt), now, regional)}, ${verdict}.`,
  );
}

import type { VoiceReply } from '../../api/ports';
import type { RunningTrip } from '../../core/model';
import { FURTHEST_DEADLINE } from '../../core/thresholds';
import { DAY } from '../../core/time/units';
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

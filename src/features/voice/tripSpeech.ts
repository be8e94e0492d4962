import type { VoiceReply } from '../../api/ports';
import { isWaitingThere } from '../../core/alerts/times';
import { minutesLate, shownArrival } from '../../core/eta';
import type { EndedTrip, RunningTrip } from '../../core/model';
import { isLocationAllowed } from '../../core/permissions';
import { shownTimes } from '../../core/shownTimes';
import { momentText, spokenMinutes } from '../../core/time/wording';
import type { Snapshot } from '../../runtime';
import { NOTICES, noticesFor } from '../shared/notices';
import { trafficNotes } from '../shared/trafficNotes';
import { NO_TRIP, say } from './speech';

function verdictOf(trip: RunningTrip, now: number) {
  const lateMin = minutesLate(trip, now);
  const verdict = lateMin ? `${spokenMinutes(lateMin)} late` : 'on time';
  return trip.bufferMin > 0
    ? `${verdict} with your ${trip.bufferMin}-minute buffer`
    : verdict;
}

/** A leave time comes with the place and the deadline, so that a mishearing shows. */
function cardSentences(trip: RunningTrip, { regional }: Snapshot, now: number) {
  const moment = (instant: number) => momentText(instant, now, regional);
  const name = trip.destinationName;
  const deadline = moment(trip.deadline);
  // With a position, "on my way" there would have ended the trip.
  if (isWaitingThere(trip)) return [`You were last seen at ${name}.`];

  // The way back to a spot is often walked, which the drive time knows nothing of.
  const isReturn = trip.createdVia === 'returnHere';
  const arrival = shownArrival(trip, now);
  if (arrival !== null) {
    const outcome = `at ${moment(arrival)}${isReturn ? ' by car' : ''}, ${verdictOf(trip, now)}`;
    return trip.state === 'onMyWay'
      ? [`You should reach ${name} ${outcome}.`]
      : [
          `Leave now for ${name}, due at ${deadline}.`,
          `You would arrive ${outcome}.`,
        ];
  }
  if (trip.state === 'onMyWay')
    return [
      `You're on your way to ${name}, but I can't tell when you'll arrive.`,
    ];

  const leave = `Leave at ${moment(shownTimes(trip).leaveAt)} to reach ${name} by ${deadline}.`;
  return isReturn
    ? [leave, 'That is timed by car, and moves earlier as you go further away.']
    : [leave];
}

function trafficSentences(
  trip: RunningTrip,
  { trafficFailure: failure, permissionStatus, regional }: Snapshot,
  now: number,
  askedAt: number,
) {
  const isLocationOn = isLocationAllowed(permissionStatus);
  const notes = trafficNotes(
    { trip, failure, isLocationOn, regional },
    now,
    spokenMinutes,
  );
  if (notes.length > 0) return notes.map(note => `${note}.`);
  // Home corrects itself when the answer comes. What Siri has said stays said.
  const updatedAt = trip.trafficComputedAt ?? askedAt;
  return updatedAt < askedAt
    ? [
        `That uses the traffic from ${momentText(updatedAt, now, regional)}; I have nothing newer.`,
      ]
    : [];
}

function endingSentence({ state, destinationName: name }: EndedTrip) {
  switch (state) {
    case 'cancelled':
      return `I've cancelled your trip to ${name}.`;
    case 'arrived':
      return `You are already at ${name}, so the trip has ended.`;
    case 'expired':
      return `Your trip to ${name} has expired.`;
  }
}

/**
 * What Home would show of this trip, warnings included. With `askedAt`, a
 * drive time from before that instant is called old.
 */
export function sayTrip(
  tripId: string,
  snapshot: Snapshot,
  now: number,
  askedAt = 0,
): VoiceReply {
  const { trip, history } = snapshot;
  const notices = noticesFor(snapshot, now).map(id => NOTICES[id].text);
  const sayWithNotices = (...sentences: string[]) =>
    say([...sentences, ...notices].join(' '));

  if (trip?.id === tripId) {
    return sayWithNotices(
      ...cardSentences(trip, snapshot, now),
      ...trafficSentences(trip, snapshot, now, askedAt),
    );
  }
  const ended = history.find(({ id }) => id === tripId);
  return ended ? sayWithNotices(endingSentence(ended)) : NO_TRIP;
}

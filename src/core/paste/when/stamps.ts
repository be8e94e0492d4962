import { resolveDay, type Calendar } from './calendar';
import { ATTENDANCE, MAY_BE_STAMP } from './cues';
import { minuteOfDay } from './minuteOfDay';
import { fullLead, standsAlone, type Passage } from './passages';
import type { CastPassage } from './roles';

function isPast(passage: Passage, calendar: Calendar): boolean {
  if (!passage.clock || passage.days.length === 0) {
    return false;
  }
  const day = resolveDay(passage.days, calendar);
  if (day !== 0) {
    return day !== 'unknown' && day < 0;
  }
  return (
    (minuteOfDay(passage) ?? passage.clock.hour * 60) <= calendar.minuteNow
  );
}

/** Recasts the stamps that no cue gave away: they are always in the past. */
export function markStamps(cast: CastPassage[], calendar: Calendar) {
  for (const passage of cast) {
    if (passage.role !== 'booking' || !isPast(passage, calendar)) {
      continue;
    }
    const lead = fullLead(passage);
    if (
      standsAlone(passage) &&
      (passage === cast[0] || !ATTENDANCE.test(lead))
    ) {
      // Chats and mail apps put the time of a message on a line of its own.
      passage.role = 'sent';
    } else if (MAY_BE_STAMP.test(lead) || !ATTENDANCE.test(lead)) {
      passage.role = 'aside';
    }
  }
}

/** Whether the message is from another day, whose "tomorrow" is not ours. */
export const wasSentAnotherDay = (cast: CastPassage[], calendar: Calendar) =>
  cast.some(
    ({ role, days }) =>
      role === 'sent' && days.length > 0 && resolveDay(days, calendar) !== 0,
  );

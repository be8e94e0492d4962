import { DAY, HOUR } from '../../time/units';
import { localDayAt } from '../../time/zone';
import { rankBySigns } from '../rankBySigns';
import type { PasteContext } from '../types';
import type { TimeCandidate } from './findTimes';

const FILLED_DAYS = ['today', 'tomorrow'] as const;
const CHOICE_WINDOW = 7 * DAY;
/** Airlines ask for the most. */
const MAX_EARLY_ARRIVAL = 4 * HOUR;

/** The candidate that all the others repeat, as "3:30" repeats "3:30pm". */
function agreedAmong(rivals: TimeCandidate[]): TimeCandidate | null {
  const sure = rivals.find(({ isSure }) => isSure);
  const repeatsIt = ({ instants, isSure }: TimeCandidate) =>
    instants.slice(0, isSure ? 1 : undefined).includes(sure?.instants[0] ?? 0);
  return sure && rivals.every(repeatsIt) ? sure : null;
}

/** "Arrive by" wins if it is shortly before the booking, which settles am or pm. */
function withArrival(booking: TimeCandidate, arrivals: TimeCandidate[]) {
  const [booked = 0] = booking.instants;
  const earlier = arrivals.flatMap(arrival => {
    const instants = arrival.instants.filter(
      instant => instant < booked && booked - instant <= MAX_EARLY_ARRIVAL,
    );
    return instants[0] ? { ...arrival, instants, isSure: !instants[1] } : [];
  });
  return earlier[0] ? agreedAmong(earlier) : booking;
}

/** Picks the time to be there. `likeliest` is the booking's even if it stays blank. */
export function chooseTime(
  times: TimeCandidate[],
  { now, timeZone }: PasteContext,
) {
  const isPast = ({ instants, isSure }: TimeCandidate) =>
    instants[0] && (isSure ? instants[0] : Math.max(...instants)) <= now;
  const live = times.filter(time => time.role !== 'excluded' && !isPast(time));
  const { ranked, best } = rankBySigns(live, ({ role, hasOwnDay, isSure }) => [
    hasOwnDay || isSure || role === 'labelled',
    role !== 'arrival',
    role === 'labelled',
    hasOwnDay,
  ]);

  const booking = agreedAmong(best);
  const arrivals = live.filter(({ role }) => role === 'arrival');
  const winner = booking && withArrival(booking, arrivals);
  const [instant = now] = winner?.instants ?? [];
  const day =
    FILLED_DAYS[localDayAt(instant, timeZone) - localDayAt(now, timeZone)];
  const isFilled = winner && day && instant > now;
  // The excluded come last, in case the wording misled.
  const others = [...ranked, ...times].filter(t => t.start !== winner?.start);
  const choices = (winner ? [winner, ...others] : others)
    .flatMap(({ instants }) => instants)
    .filter(choice => choice > now && choice <= now + CHOICE_WINDOW);
  const chosen = isFilled ? { instant, day, spans: winner.spans } : null;
  return { chosen, choices, likeliest: ranked[0] ?? null };
}

import { useClockSelector } from '../../../components/clock';
import { AppText } from '../../../components/ui';
import { isWaitingThere } from '../../../core/alerts/times';
import { minutesLate, minutesToSpare, shownArrival } from '../../../core/eta';
import type { Regional, RunningTrip } from '../../../core/model';
import { shownTimes } from '../../../core/shownTimes';
import { minutesText } from '../../../core/time/wording';
import { useMomentText } from '../../shared/useMomentText';

/** A headline, then details. A detail that does not apply is false. */
function linesOf(
  trip: RunningTrip,
  arrival: number | null,
  lateMin: number | null,
  moment: (instant: number) => string,
): [string, ...(string | false)[]] {
  const due = `Due ${moment(trip.deadline)}`;
  if (isWaitingThere(trip)) return [due];

  // The way back to a spot is often walked, which the drive time knows nothing of.
  const byCar = trip.createdVia === 'returnHere' && 'Timed by car';
  if (arrival === null) {
    return trip.state === 'onMyWay'
      ? [due]
      : [`Leave at ${moment(shownTimes(trip).leaveAt)}`, byCar];
  }

  // Or an arrival ahead of the deadline would seem to contradict "late".
  const buffer = trip.bufferMin > 0 && `with your ${trip.bufferMin} min buffer`;
  if (trip.state === 'leave') {
    const arrive = `Arrive at ${moment(arrival)}`;
    return lateMin
      ? [
          `You are ${lateMin} min late`,
          buffer,
          `${arrive} if you leave now`,
          byCar,
        ]
      : [arrive, 'if you leave now', byCar];
  }
  if (lateMin) return [`${lateMin} min late`, buffer, due, byCar];
  const spare = minutesToSpare(trip, arrival);
  return spare > 0
    ? ['On time', `${due} · ${minutesText(spare)} to spare`, buffer, byCar]
    : ['On time', buffer, due, byCar];
}

interface PhaseStatusProps {
  trip: RunningTrip;
  regional: Regional;
  color: string;
}

/** The lines under the ring: when to leave, or how late that is. */
export function PhaseStatus({ trip, regional, color }: PhaseStatusProps) {
  const [headline, ...details] = linesOf(
    trip,
    useClockSelector(now => shownArrival(trip, now)),
    useClockSelector(now => minutesLate(trip, now)),
    useMomentText(regional),
  );
  return (
    <>
      <AppText variant="display" color={color} isCentred>
        {headline}
      </AppText>
      {details.map(
        detail =>
          detail && (
            <AppText
              key={detail}
              variant="bodyLargeBold"
              color={color}
              isCentred
            >
              {detail}
            </AppText>
          ),
      )}
    </>
  );
}

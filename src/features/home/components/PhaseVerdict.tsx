import { useTicking } from '../../../components/ticking';
import { Words } from '../../../components/ui';
import { minutesLate, minutesToSpare } from '../../../core/leaveTime';
import type { Regional, RunningTrip } from '../../../core/model';
import { minutesText } from '../../../core/time/wording';
import { useMomentText } from '../../shared/useMomentText';

interface PhaseVerdictProps {
  trip: RunningTrip;
  regional: Regional;
  color: string;
}

/** The lines under the ring: when to leave, or how late that is. */
export function PhaseVerdict({ trip, regional, color }: PhaseVerdictProps) {
  const moment = useMomentText(regional);
  const lateMin = useTicking(now => minutesLate(trip, now));

  let headline = `Leave at ${moment(trip.leaveAt)}`;
  let detail = null;
  if (trip.etaAt !== null) {
    const spare = minutesToSpare(trip, trip.etaAt);
    const due = `Due ${moment(trip.deadline)}`;
    headline = lateMin ? `${lateMin} min late` : 'On time';
    detail = due;
    if (spare > 0) detail += ` · ${minutesText(spare)} to spare`;
    // Or an ETA ahead of the deadline would seem to contradict "late".
    else if (trip.bufferMin > 0)
      detail += ` · with your ${trip.bufferMin} min buffer`;
  } else if (lateMin) {
    headline = `You are ${lateMin} min late`;
    detail = `Leave time was ${moment(trip.leaveAt)}`;
  }

  return (
    <>
      <Words as="banner" color={color} isCentred>
        {headline}
      </Words>
      {detail && (
        <Words as="value" color={color} isCentred>
          {detail}
        </Words>
      )}
    </>
  );
}

import { useClockSelector } from '../../../components/clock';
import { AppText } from '../../../components/ui';
import { minutesLate, minutesToSpare } from '../../../core/eta';
import type { Regional, RunningTrip } from '../../../core/model';
import { minutesText } from '../../../core/time/wording';
import { useMomentText } from '../../shared/useMomentText';

interface PhaseStatusProps {
  trip: RunningTrip;
  regional: Regional;
  color: string;
}

/** The lines under the ring: when to leave, or how late that is. */
export function PhaseStatus({ trip, regional, color }: PhaseStatusProps) {
  const moment = useMomentText(regional);
  const lateMin = useClockSelector(now => minutesLate(trip, now));

  let headline = `Leave at ${moment(trip.leaveAt)}`;
  let detail = null;
  if (trip.state === 'onMyWay') {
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
      <AppText variant="display" color={color} isCentred>
        {headline}
      </AppText>
      {detail && (
        <AppText variant="bodyLargeBold" color={color} isCentred>
          {detail}
        </AppText>
      )}
    </>
  );
}

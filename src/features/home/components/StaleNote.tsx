import { useClockSelector } from '../../../components/clock';
import { Tag } from '../../../components/ui';
import { driveMinutes } from '../../../core/leaveTime';
import type { Regional, RunningTrip } from '../../../core/model';
import {
  isTrafficStale,
  type RecalculationFailure,
} from '../../../core/traffic';
import { useMomentText } from '../../shared/useMomentText';

export interface TrafficProps {
  trip: RunningTrip;
  failure: RecalculationFailure | null;
  regional: Regional;
}

const CAUSES: Partial<Record<RecalculationFailure, string>> = {
  noRoute: 'No driving route from here',
  noPosition: "Can't find your position",
};

export function StaleNote({ trip, failure, regional }: TrafficProps) {
  const moment = useMomentText(regional);
  const isStale = useClockSelector(now => isTrafficStale(trip, failure, now));
  if (!isStale) return null;

  const cause = failure && CAUSES[failure];
  const note =
    trip.trafficComputedAt === null
      ? `No traffic yet, using your ${driveMinutes(trip.driveSec)} min`
      : `Traffic not updated since ${moment(trip.trafficComputedAt)}`;
  const isTimedFromLastPlace =
    failure === 'noPosition' && trip.state !== 'onMyWay';
  const effect = isTimedFromLastPlace ? 'Timed from where you last were' : note;
  return (
    <Tag
      variant="warning"
      icon="warning"
      text={cause ? `${cause}\n${effect}` : effect}
    />
  );
}

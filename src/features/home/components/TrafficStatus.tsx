import { useClockSelector } from '../../../components/clock';
import { AppText } from '../../../components/ui';
import { minutesPast } from '../../../core/leaveTime';
import { minutesText } from '../../../core/time/wording';
import { isTrafficStale } from '../../../core/traffic';
import { appColors } from '../../../theme';
import { DRIVE_SOURCE_NAMES } from '../../shared/driveSources';
import type { TrafficState } from '../../shared/trafficNotes';
import { useMomentText } from '../../shared/useMomentText';

export type TrafficProps = Omit<TrafficState, 'isLocationOn'>;

export function TrafficStatus({ trip, failure, regional }: TrafficProps) {
  const moment = useMomentText(regional);
  const updatedAt = trip.trafficComputedAt;
  const staleMinutes = useClockSelector(now =>
    updatedAt !== null && isTrafficStale(trip, failure, now)
      ? minutesPast(updatedAt, now)
      : 0,
  );

  const parts = [DRIVE_SOURCE_NAMES[trip.driveSource]];
  // An estimate is newer than the traffic that it starts from.
  const updated =
    trip.driveSource === 'estimate' ? 'Traffic updated' : 'Updated';
  if (staleMinutes > 0)
    parts.push(`${updated} ${minutesText(staleMinutes)} ago`);
  else if (updatedAt !== null) parts.push(`${updated} ${moment(updatedAt)}`);
  return <AppText color={appColors.textSecondary}>{parts.join(' · ')}</AppText>;
}

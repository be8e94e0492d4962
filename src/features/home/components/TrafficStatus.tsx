import { useClockSelector } from '../../../components/clock';
import { AppText } from '../../../components/ui';
import { minutesPast } from '../../../core/leaveTime';
import { minutesText } from '../../../core/time/wording';
import { isTrafficStale } from '../../../core/traffic';
import { appColors } from '../../../theme';
import { DRIVE_SOURCE_NAMES } from '../../shared/driveSources';
import { useMomentText } from '../../shared/useMomentText';
import type { TrafficProps } from './StaleNote';

export function TrafficStatus({ trip, failure, regional }: TrafficProps) {
  const moment = useMomentText(regional);
  const updatedAt = trip.trafficComputedAt;
  const staleMinutes = useClockSelector(now =>
    updatedAt !== null && isTrafficStale(trip, failure, now)
      ? minutesPast(updatedAt, now)
      : 0,
  );

  const parts = [DRIVE_SOURCE_NAMES[trip.driveSource]];
  if (staleMinutes > 0) parts.push(`Updated ${minutesText(staleMinutes)} ago`);
  else if (updatedAt !== null) parts.push(`Updated ${moment(updatedAt)}`);
  return <AppText color={appColors.textSecondary}>{parts.join(' · ')}</AppText>;
}

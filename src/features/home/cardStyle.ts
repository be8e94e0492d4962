import { isWaitingThere } from '../../core/alerts/times';
import { phaseStyles } from '../../theme';
import type { TrafficState } from '../shared/trafficNotes';

/** Whatever the phase, someone waiting at the destination has nothing to hurry for. */
export function cardStyleOf({
  trip,
  failure,
  isLocationOn,
}: Omit<TrafficState, 'regional'>) {
  if (!isWaitingThere(trip)) return phaseStyles[trip.state];
  const hasPosition = isLocationOn && failure !== 'noPosition';
  return {
    ...phaseStyles.relax,
    label: hasPosition ? "You're there" : 'Last seen there',
    icon: 'pin',
  } as const;
}

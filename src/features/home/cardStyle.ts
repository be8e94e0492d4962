import { isWaitingThere } from '../../core/alerts/times';
import type { RunningTrip } from '../../core/model';
import { phaseStyles } from '../../theme';

const WAITING_THERE = {
  ...phaseStyles.relax,
  label: "You're there",
  icon: 'pin',
} as const;

/** Whatever the phase, someone waiting at the destination has nothing to hurry for. */
export const cardStyleOf = (trip: RunningTrip) =>
  isWaitingThere(trip) ? WAITING_THERE : phaseStyles[trip.state];

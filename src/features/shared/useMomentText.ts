import { useClock, useClockSelector } from '../../components/clock';
import type { Regional } from '../../core/model';
import { momentText } from '../../core/time/wording';
import { localDayAt } from '../../core/time/zone';

/** Words an instant, and renders again at midnight, when "tomorrow" becomes today. */
export function useMomentText(regional: Regional) {
  const { now } = useClock();
  useClockSelector(instant => localDayAt(instant, regional.timeZone));
  return (instant: number) => momentText(instant, now(), regional);
}

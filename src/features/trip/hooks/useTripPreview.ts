import { useClock, useClockSelector } from '../../../components/clock';
import { startOfMinute } from '../../../core/time/units';
import { tripPreview } from '../../../core/tripPreview';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useRuntimeState } from '../../../store';

/** Renders again each minute, since time alone makes a drive old and a deadline past. */
export function useTripPreview(request: SaveRequest) {
  useClockSelector(startOfMinute);
  return tripPreview(request, request.shownQuote, {
    permissionStatus: useRuntimeState('permissionStatus'),
    timeZone: useRuntimeState('regional').timeZone,
    now: useClock().now(),
  });
}

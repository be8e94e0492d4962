import { useEffect, useRef, useState } from 'react';
import { useClockSelector } from '../../../components/clock';
import { leaveTimes, suggestedBuffer } from '../../../core/leaveTime';
import { driveToSave, type Quote } from '../../../core/quote';
import { areMinutesValid, validateDeadline } from '../../../core/validation';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useCommands, useRuntimeState } from '../../../store';
import type { TripPreview } from '../tripPreview';
import { DEBOUNCE_MS } from './usePlaceSearch';

/** Asks Maps at once for a new route. A new buffer shows at once, and is asked about after a pause. */
export function useTripPreview(request: SaveRequest): TripPreview {
  const {
    destination,
    deadline,
    bufferMin,
    warningMin,
    manualDriveMin,
    pickedOrigin,
    editsTripId,
    createdVia,
  } = request;
  const commands = useCommands();
  const location = useRuntimeState('permissionStatus')?.location;
  const [response, setResponse] = useState<{
    requestKey: string;
    quote: Quote | null;
  }>();
  const fetchedRoute = useRef<string>(undefined);

  const isDeadlineValid = useClockSelector(
    now => validateDeadline(deadline, now) === null,
  );
  const canFetch = isDeadlineValid && areMinutesValid('bufferMin', bufferMin);
  const route = [
    destination?.lat,
    destination?.lng,
    pickedOrigin?.lat,
    pickedOrigin?.lng,
    location,
  ].join();
  const requestKey = `${route} ${deadline}`;

  useEffect(() => {
    if (!destination || deadline === null || !canFetch) return;
    let isCurrent = true;
    const fetchQuote = async () => {
      fetchedRoute.current = route;
      const quote = await commands.quoteDrive({
        destination,
        deadline,
        bufferMin,
        pickedOrigin,
        editsTripId,
        createdVia,
      });
      if (isCurrent) setResponse({ requestKey, quote });
    };
    const timer = setTimeout(
      fetchQuote,
      fetchedRoute.current === route ? DEBOUNCE_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [
    commands,
    canFetch,
    route,
    requestKey,
    destination,
    deadline,
    bufferMin,
    pickedOrigin,
    editsTripId,
    createdVia,
  ]);

  if (!destination) return { kind: 'waiting', for: 'destination' };
  const isManualValid =
    manualDriveMin === undefined ||
    areMinutesValid('manualDriveMin', manualDriveMin);
  if (
    deadline === null ||
    !canFetch ||
    !isManualValid ||
    !areMinutesValid('warningMin', warningMin)
  ) {
    return { kind: 'waiting', for: 'validFields' };
  }
  if (response?.requestKey !== requestKey)
    return { kind: 'waiting', for: 'maps' };
  if (!response.quote)
    return {
      kind: 'waiting',
      for: location === 'notAsked' ? 'permission' : 'origin',
    };

  const drive = driveToSave(response.quote, manualDriveMin);
  if (!drive) return { kind: 'failed', failure: response.quote.failure };
  return {
    kind: 'ready',
    drive,
    ...leaveTimes({ deadline, bufferMin, warningMin }, drive.driveSec),
    suggestedBufferMin: suggestedBuffer(drive.driveSec, bufferMin),
  };
}

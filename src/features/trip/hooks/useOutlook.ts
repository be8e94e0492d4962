import { useEffect, useRef, useState } from 'react';
import { useTicking } from '../../../components/ticking';
import { leaveTimes, suggestedBuffer } from '../../../core/leaveTime';
import { driveToSave } from '../../../core/traffic';
import { areMinutesValid, validateDeadline } from '../../../core/validation';
import type { Quote } from '../../../runtime/commands/quote';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useCommands, useMirror } from '../../../store';
import type { TripOutlook } from '../tripOutlook';
import { TYPING_PAUSE_MS } from './usePlaceEntry';

/** Asks Maps at once for a new route. A new buffer shows at once, and is asked about after a pause. */
export function useOutlook(request: SaveRequest): TripOutlook {
  const {
    destination,
    deadline,
    bufferMin,
    warningMin,
    manualDriveMin,
    pickedOrigin,
    editsTripId,
  } = request;
  const commands = useCommands();
  const location = useMirror('permissionStatus')?.location;
  const [answer, setAnswer] = useState<{
    subject: string;
    quote: Quote | null;
  }>();
  const askedRoute = useRef<string>(undefined);

  const isDeadlineValid = useTicking(
    now => validateDeadline(deadline, now) === null,
  );
  const canAsk = isDeadlineValid && areMinutesValid('bufferMin', bufferMin);
  const route = [
    destination?.lat,
    destination?.lng,
    pickedOrigin?.lat,
    pickedOrigin?.lng,
    location,
  ].join();
  const subject = `${route} ${deadline}`;

  useEffect(() => {
    if (!destination || deadline === null || !canAsk) return;
    let isCurrent = true;
    const ask = async () => {
      askedRoute.current = route;
      const quote = await commands.quoteDrive({
        destination,
        deadline,
        bufferMin,
        pickedOrigin,
        editsTripId,
      });
      if (isCurrent) setAnswer({ subject, quote });
    };
    const timer = setTimeout(
      ask,
      askedRoute.current === route ? TYPING_PAUSE_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [
    commands,
    canAsk,
    route,
    subject,
    destination,
    deadline,
    bufferMin,
    pickedOrigin,
    editsTripId,
  ]);

  if (!destination) return { kind: 'waiting', for: 'destination' };
  const isManualValid =
    manualDriveMin === undefined ||
    areMinutesValid('manualDriveMin', manualDriveMin);
  if (
    deadline === null ||
    !canAsk ||
    !isManualValid ||
    !areMinutesValid('warningMin', warningMin)
  ) {
    return { kind: 'waiting', for: 'validFields' };
  }
  if (answer?.subject !== subject) return { kind: 'waiting', for: 'maps' };
  if (!answer.quote)
    return {
      kind: 'waiting',
      for: location === 'notAsked' ? 'permission' : 'origin',
    };

  const drive = driveToSave(answer.quote, manualDriveMin);
  if (!drive) return { kind: 'failed', failure: answer.quote.failure };
  return {
    kind: 'ready',
    drive,
    ...leaveTimes({ deadline, bufferMin, warningMin }, drive.driveSec),
    suggestedBufferMin: suggestedBuffer(drive.driveSec, bufferMin),
  };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useClockSelector } from '../../../components/clock';
import { isLocationAllowed } from '../../../core/permissions';
import type { Quote } from '../../../core/quote';
import { startOfMinute } from '../../../core/time/units';
import { areMinutesValid, validateDeadline } from '../../../core/validation';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useCommands, useRuntimeState } from '../../../store';
import { DEBOUNCE_MS } from './usePlaceSearch';

/**
 * The latest quote for the form's route: undefined until it comes, and null with no origin.
 * A new route is asked about at once; a new time or buffer after a pause; and each minute again.
 */
export function useQuote(plan: SaveRequest): Quote | null | undefined {
  const { destination, pickedOrigin, deadline, bufferMin } = plan;
  const commands = useCommands();
  const permissionStatus = useRuntimeState('permissionStatus');
  const mayLocate = isLocationAllowed(permissionStatus);
  const isForeground = useRuntimeState('isForeground');
  // An edit must not fall behind its trip, which carries on under the form.
  const { driveSec, state } = useRuntimeState('trip') ?? {};
  const minute = useClockSelector(startOfMinute);
  const [answer, setAnswer] = useState<{
    route: string;
    quote: Quote | null;
  }>();
  const askedRoute = useRef<string>(undefined);

  const route = JSON.stringify({ destination, pickedOrigin, mayLocate });
  const shownQuote = answer?.route === route ? answer.quote : undefined;
  const canAsk =
    isForeground &&
    (pickedOrigin === undefined
      ? permissionStatus?.location !== 'notAsked'
      : pickedOrigin !== null) &&
    validateDeadline(deadline, minute) === null &&
    areMinutesValid('bufferMin', bufferMin);

  const ask = useEffectEvent(async () => {
    if (!destination || deadline === null) return undefined;
    askedRoute.current = route;
    const request = { ...plan, destination, deadline, shownQuote };
    return { route, quote: await commands.quoteDrive(request) };
  });

  useEffect(() => {
    if (!canAsk) return;
    let isCurrent = true;
    const refresh = async () => {
      const next = await ask();
      if (next && isCurrent) setAnswer(next);
    };
    const timer = setTimeout(
      refresh,
      askedRoute.current === route ? DEBOUNCE_MS : 0,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [canAsk, route, deadline, bufferMin, minute, driveSec, state]);

  return shownQuote;
}

import { useEffect, useEffectEvent } from 'react';
import { useClockSelector } from '../../../components/clock';
import { SECOND } from '../../../core/time/units';
import { useCommands, useRuntimeState } from '../../../store';

/** Shorter than one wait for a fix, so that the watch has no gaps. */
const LOOK_EVERY = 10 * SECOND;

/** Calls back as soon as the phone can say where it is. */
export function usePositionReturn(isAwaited: boolean, onReturn: () => void) {
  const commands = useCommands();
  const isLooking = useRuntimeState('isForeground') && isAwaited;
  const round = useClockSelector(now =>
    isLooking ? Math.floor(now / LOOK_EVERY) : null,
  );
  const report = useEffectEvent(onReturn);

  useEffect(() => {
    if (round === null) return;
    let isCurrent = true;
    void commands.locate().then(isFound => isFound && isCurrent && report());
    return () => {
      isCurrent = false;
    };
  }, [commands, round]);
}

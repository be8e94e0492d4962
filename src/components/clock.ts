import { createContext, useContext, useSyncExternalStore } from 'react';

export interface TickingClock {
  now(): number;
  onTick(listener: () => void): () => void;
}

export const ClockContext = createContext<TickingClock | null>(null);

export function useClock(): TickingClock {
  const clock = useContext(ClockContext);
  if (!clock) throw new Error('No ClockContext above this component');
  return clock;
}

/** Renders again only on a tick that changes what `select` gives. */
export function useClockSelector<T extends string | number | boolean | null>(
  select: (now: number) => T,
): T {
  const clock = useClock();
  return useSyncExternalStore(clock.onTick, () => select(clock.now()));
}

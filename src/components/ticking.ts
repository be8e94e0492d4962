import { createContext, useContext, useSyncExternalStore } from 'react';

export interface TimeSource {
  now(): number;
  onTick(listener: () => void): () => void;
}

export const TimeSourceContext = createContext<TimeSource | null>(null);

export function useTimeSource(): TimeSource {
  const source = useContext(TimeSourceContext);
  if (!source) throw new Error('No time source above this component');
  return source;
}

/** Renders again only on a tick that changes what `select` gives. */
export function useTicking<T extends string | number | boolean | null>(
  select: (now: number) => T,
): T {
  const source = useTimeSource();
  return useSyncExternalStore(source.onTick, () => select(source.now()));
}

import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { TimeSourceContext } from '../components/ticking';
import type { Runtime, Snapshot } from '../runtime';
import { createTicker } from './ticker';

const MirrorContext = createContext<{
  runtime: Runtime;
  mirror: StoreApi<Snapshot>;
} | null>(null);

export function RuntimeMirror({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}) {
  const link = useMemo(
    () => ({ runtime, mirror: createStore(runtime.snapshot) }),
    [runtime],
  );
  const ticker = useMemo(() => createTicker(runtime), [runtime]);

  useEffect(() => {
    link.mirror.setState(link.runtime.snapshot());
    return link.runtime.subscribe(snapshot => link.mirror.setState(snapshot));
  }, [link]);

  return (
    <MirrorContext value={link}>
      <TimeSourceContext value={ticker}>{children}</TimeSourceContext>
    </MirrorContext>
  );
}

function useLink() {
  const link = useContext(MirrorContext);
  if (!link) throw new Error('No RuntimeMirror above this component');
  return link;
}

export function useMirror<Field extends keyof Snapshot>(
  field: Field,
): Snapshot[Field] {
  return useStore(useLink().mirror, snapshot => snapshot[field]);
}

export const useCommands = () => useLink().runtime.commands;

/** For handlers that need the state as it is after an await. */
export const useLatestSnapshot = () => useLink().runtime.snapshot;

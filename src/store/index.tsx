import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { ClockContext } from '../components/clock';
import type { Runtime, Snapshot } from '../runtime';
import { createTicker } from './ticker';

const RuntimeContext = createContext<{
  runtime: Runtime;
  store: StoreApi<Snapshot>;
} | null>(null);

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}) {
  const context = useMemo(
    () => ({ runtime, store: createStore(runtime.snapshot) }),
    [runtime],
  );
  const ticker = useMemo(() => createTicker(runtime), [runtime]);

  useEffect(() => {
    context.store.setState(context.runtime.snapshot());
    return context.runtime.subscribe(snapshot =>
      context.store.setState(snapshot),
    );
  }, [context]);

  return (
    <RuntimeContext value={context}>
      <ClockContext value={ticker}>{children}</ClockContext>
    </RuntimeContext>
  );
}

function useRuntimeContext() {
  const context = useContext(RuntimeContext);
  if (!context) throw new Error('No RuntimeProvider above this component');
  return context;
}

export function useRuntimeState<Field extends keyof Snapshot>(
  field: Field,
): Snapshot[Field] {
  return useStore(useRuntimeContext().store, snapshot => snapshot[field]);
}

export const useCommands = () => useRuntimeContext().runtime.commands;

/** For handlers that need the state as it is after an await. */
export const useGetSnapshot = () => useRuntimeContext().runtime.snapshot;

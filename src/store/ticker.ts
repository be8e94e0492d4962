import type { TickingClock } from '../components/clock';
import { SECOND } from '../core/time/units';
import type { Runtime } from '../runtime';

/** One timer for every clock on screen. It runs only while the app is open and someone listens. */
export function createTicker(runtime: Runtime): TickingClock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;

  function schedule() {
    clearTimeout(timer);
    if (listeners.size > 0 && runtime.snapshot().isForeground) {
      timer = setTimeout(notify, SECOND - (runtime.now() % SECOND));
    }
  }

  function notify() {
    if (runtime.snapshot().isForeground)
      listeners.forEach(listener => listener());
    schedule();
  }

  return {
    now: runtime.now,
    onTick(listener) {
      if (listeners.size === 0) stopListening = runtime.subscribe(notify);
      listeners.add(listener);
      schedule();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopListening?.();
        schedule();
      };
    },
  };
}

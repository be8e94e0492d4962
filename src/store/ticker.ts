import type { TimeSource } from '../components/ticking';
import { SECOND } from '../core/time/units';
import type { Runtime } from '../runtime';

/** One timer for every clock on screen. It runs only while the app is open and someone listens. */
export function createTicker(runtime: Runtime): TimeSource {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopFollowing: (() => void) | undefined;

  function arm() {
    clearTimeout(timer);
    if (listeners.size > 0 && runtime.snapshot().isForeground) {
      timer = setTimeout(tellListeners, SECOND - (runtime.now() % SECOND));
    }
  }

  function tellListeners() {
    if (runtime.snapshot().isForeground)
      listeners.forEach(listener => listener());
    arm();
  }

  return {
    now: runtime.now,
    onTick(listener) {
      if (listeners.size === 0)
        stopFollowing = runtime.subscribe(tellListeners);
      listeners.add(listener);
      arm();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopFollowing?.();
        arm();
      };
    },
  };
}

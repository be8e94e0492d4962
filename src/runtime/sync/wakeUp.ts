import type { Unsubscribe } from '../../api/ports';
import { nextWakeAt } from '../../core/schedule';
import type { RuntimeStore } from '../runtimeStore';

export function syncWakeUp(store: RuntimeStore) {
  const { clock, regional } = store.phone;
  let armed: { at: number; stop: Unsubscribe } | null = null;

  function disarm() {
    armed?.stop();
    armed = null;
  }

  function arm() {
    const at = nextWakeAt(store.state, store.caughtUpAt);
    if (at === armed?.at) return;
    disarm();
    if (at === Infinity) return;
    const stop = clock.after(at - store.now(), () => {
      armed = null;
      store.dispatch({ type: 'timePassed' });
    });
    armed = { at, stop };
  }

  store.subscribe(arm);
  // Timers count elapsed time, so they are wrong once the clock is set or the phone has slept.
  const rearm = () => {
    disarm();
    arm();
  };
  regional.onChange(rearm);
  store.watch(() => store.state.isForeground, rearm);
  arm();
}

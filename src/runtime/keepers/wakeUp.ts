import type { Stop } from '../../api/ports';
import { nextWakeAt } from '../../core/wants';
import type { Hub } from '../hub';

export function keepWakeUp(hub: Hub) {
  const { clock, regional } = hub.phone;
  let armed: { at: number; stop: Stop } | null = null;

  function disarm() {
    armed?.stop();
    armed = null;
  }

  function arm() {
    const at = nextWakeAt(hub.state, hub.caughtUpAt);
    if (at === armed?.at) return;
    disarm();
    if (at === Infinity) return;
    const stop = clock.after(at - hub.now(), () => {
      armed = null;
      hub.dispatch({ type: 'timePassed' });
    });
    armed = { at, stop };
  }

  hub.subscribe(arm);
  // Timers count elapsed time, so they are wrong once the clock is set or the phone has slept.
  const rearm = () => {
    disarm();
    arm();
  };
  regional.onChange(rearm);
  hub.follow(() => hub.state.isForeground, rearm);
  arm();
}

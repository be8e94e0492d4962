import type { Stop } from '../../api/ports';
import type { FixAccuracy } from '../../core/model';
import { wantedWatch, wantsRelaunchOnMove } from '../../core/wants';
import type { Hub } from '../hub';
import { createLane } from '../lane';

export function keepWatch(hub: Hub) {
  const { positioning, clock } = hub.phone;
  const wanted = () => wantedWatch(hub.state, hub.now());
  let watching: { accuracy: FixAccuracy; stop: Stop } | null = null;

  const lane = createLane(clock, {
    async reconcile() {
      const accuracy = wanted();
      if (accuracy === (watching?.accuracy ?? null)) return;
      watching?.stop();
      watching = null;
      if (accuracy) {
        const stop = positioning.watch(accuracy, fix =>
          hub.dispatch({ type: 'fixReceived', fix }),
        );
        watching = { accuracy, stop };
      }
    },
  });
  hub.follow(wanted, lane.serve);
  void lane.serve();
}

export function keepRelaunchOnMove(hub: Hub) {
  const { positioning, clock } = hub.phone;
  const wanted = () => wantsRelaunchOnMove(hub.state);
  let isOn: boolean | null = null;

  const lane = createLane(clock, {
    async reconcile(guard) {
      const shouldBeOn = wanted();
      if (shouldBeOn !== isOn)
        await guard(positioning.setRelaunchOnMove(shouldBeOn));
      isOn = shouldBeOn;
    },
    forget() {
      isOn = null;
    },
  });
  hub.follow(wanted, lane.serve);
  void lane.serve();
}

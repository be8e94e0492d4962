import type { Unsubscribe } from '../../api/ports';
import type { FixAccuracy } from '../../core/model';
import { wantedWatch, wantsRelaunchOnMove } from '../../core/schedule';
import type { RuntimeStore } from '../runtimeStore';
import { createReconciler } from '../reconciler';

export function syncWatch(store: RuntimeStore) {
  const { positioning, clock } = store.phone;
  const wanted = () => wantedWatch(store.state, store.now());
  let watching: { accuracy: FixAccuracy; stop: Unsubscribe } | null = null;

  const reconciler = createReconciler(clock, {
    async reconcile() {
      const accuracy = wanted();
      if (accuracy === (watching?.accuracy ?? null)) return;
      watching?.stop();
      watching = null;
      if (accuracy) {
        const stop = positioning.watch(accuracy, fix =>
          store.dispatch({ type: 'fixReceived', fix }),
        );
        watching = { accuracy, stop };
      }
    },
  });
  store.follow(wanted, reconciler.run);
  void reconciler.run();
}

export function syncRelaunchOnMove(store: RuntimeStore) {
  const { positioning, clock } = store.phone;
  const wanted = () => wantsRelaunchOnMove(store.state);
  let isOn: boolean | null = null;

  const reconciler = createReconciler(clock, {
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
  store.follow(wanted, reconciler.run);
  void reconciler.run();
}

import { shouldRelaunchOnMove } from '../../core/schedule';
import { createReconciler } from '../reconciler';
import type { RuntimeStore } from '../runtimeStore';

export function syncRelaunchOnMove(store: RuntimeStore) {
  const wanted = () => shouldRelaunchOnMove(store.state);
  let isOn: boolean | null = null;

  const reconciler = createReconciler(store, {
    async reconcile(guard) {
      const shouldBeOn = wanted();
      if (shouldBeOn !== isOn)
        await guard(store.phone.positioning.setRelaunchOnMove(shouldBeOn));
      isOn = shouldBeOn;
    },
    forget() {
      isOn = null;
    },
  });
  store.watch(wanted, reconciler.run);
  void reconciler.run();
}

import type { RuntimeStore } from '../runtimeStore';
import { createReconciler, type Reconciler } from '../reconciler';
import { shallowEqual } from '../shallowEqual';

/** Rereads the permissions and the regional settings whenever they may have changed. */
export function syncPhoneSettings(store: RuntimeStore): Reconciler {
  const { permissions, regional, lifecycle } = store.phone;

  const permissionsSync = createReconciler(store, {
    async reconcile(guard) {
      const permissionStatus = await guard(permissions.read());
      if (!shallowEqual(permissionStatus, store.state.permissionStatus))
        store.dispatch({ type: 'permissionsRead', permissionStatus });
    },
  });

  function rereadRegional() {
    const current = regional.read();
    if (!shallowEqual(current, store.status.regional))
      store.setStatus('regional', current);
  }

  permissions.onChange(permissionsSync.run);
  regional.onChange(() => {
    rereadRegional();
    store.dispatch({ type: 'timePassed' });
  });
  lifecycle.onChange(isForeground => {
    if (isForeground) {
      rereadRegional();
      void permissionsSync.run();
    }
    store.dispatch({ type: 'foregroundChanged', isForeground });
  });
  return permissionsSync;
}

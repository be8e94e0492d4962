import type { PermissionStep } from '../../core/model';
import { openPermissionStep } from '../../core/permissions';
import type { Reconciler } from '../reconciler';
import type { RuntimeStore } from '../runtimeStore';

export function permissionCommands(
  store: RuntimeStore,
  permissionsSync: Reconciler,
) {
  const { permissions } = store.phone;

  async function requestPermission(step: PermissionStep) {
    // A failed prompt leaves the permission as it was, which the reread shows.
    await permissions.request(step).then(
      () => store.dispatch({ type: 'permissionRequested', step }),
      () => {},
    );
    await permissionsSync.run();
  }

  function nextStep(asked: PermissionStep[]) {
    const { permissionStatus, settings } = store.state;
    return openPermissionStep(permissionStatus, settings, store.trip, asked);
  }

  async function requestOpenPermissions() {
    const asked: PermissionStep[] = [];
    for (let step = nextStep(asked); step; step = nextStep(asked)) {
      await requestPermission(step);
      asked.push(step);
    }
  }

  return {
    requestPermission,
    requestOpenPermissions,
    openSystemSettings: () => permissions.openSystemSettings().catch(() => {}),
  };
}

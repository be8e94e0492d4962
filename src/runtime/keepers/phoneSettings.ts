import type { Hub } from '../hub';
import { createLane, type Lane } from '../lane';
import { hasSameFields } from '../sameFields';

/** Rereads the permissions and the regional settings whenever they may have changed. */
export function keepPhoneSettings(hub: Hub): Lane {
  const { clock, permissions, regional, lifecycle } = hub.phone;

  const grantsLane = createLane(clock, {
    async reconcile(guard) {
      const grants = await guard(permissions.read());
      if (!hasSameFields(grants, hub.state.grants))
        hub.dispatch({ type: 'grantsRead', grants });
    },
  });

  function rereadRegional() {
    const current = regional.read();
    if (!hasSameFields(current, hub.conditions.regional))
      hub.report('regional', current);
  }

  permissions.onChange(grantsLane.serve);
  regional.onChange(() => {
    rereadRegional();
    hub.dispatch({ type: 'timePassed' });
  });
  lifecycle.onChange(isForeground => {
    if (isForeground) {
      rereadRegional();
      void grantsLane.serve();
    }
    hub.dispatch({ type: 'foregroundChanged', isForeground });
  });
  return grantsLane;
}

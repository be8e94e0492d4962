import type { PlannerEvent } from '../../core/events';
import type { PermissionStep, RunningTrip, Settings } from '../../core/model';
import { nextPermissionStep } from '../../core/permissions';
import { SECOND } from '../../core/time/units';
import { areMinutesValid } from '../../core/validation';
import type { RuntimeStore } from '../runtimeStore';
import type { Reconciler } from '../reconciler';
import type { Syncs } from '../launch';
import { waitAtMost } from '../timeout';
import { placeCommands } from './places';
import { quoteDrive, type QuoteRequest } from './quote';
import { saveCommands } from './save';

/** How long a command waits for a port that it can do without. */
const PATIENCE = 2 * SECOND;

export type TripResult =
  { kind: 'done'; trip: RunningTrip } | { kind: 'noTrip' };
export type Unavailable = { kind: 'storageUnavailable' };

export function createCommands(
  store: RuntimeStore,
  getSyncs: () => Promise<Syncs | null>,
  permissionsSync: Reconciler,
) {
  const { clock, permissions } = store.phone;
  const permissionsFirstRead = waitAtMost(
    clock,
    PATIENCE,
    permissionsSync.run(),
  );

  /** Waits for the launch, and resolves only once the change has reached the phone. */
  function changing<Args extends unknown[], Result>(
    change: (...args: Args) => Result | Promise<Result>,
  ) {
    return async (...args: Args): Promise<Result | Unavailable> => {
      const [syncs] = await Promise.all([getSyncs(), permissionsFirstRead]);
      if (!syncs) return { kind: 'storageUnavailable' };
      const result = await change(...args);
      const written = syncs.alerts.run().then(syncs.records.run);
      await waitAtMost(
        clock,
        PATIENCE,
        Promise.all([written, syncs.liveActivity.run()]),
      );
      return result;
    };
  }

  /** With a `tripId`, it leaves alone a trip that has replaced that one. */
  const onRunningTrip = (event: PlannerEvent) =>
    changing((tripId?: string): TripResult => {
      store.dispatch({ type: 'timePassed' });
      const { trip } = store;
      if (!trip || (tripId && tripId !== trip.id)) return { kind: 'noTrip' };
      store.dispatch(event);
      return { kind: 'done', trip: store.trip ?? trip };
    });

  async function requestPermission(step: PermissionStep) {
    // A failed prompt leaves the permission as it was, which the reread shows.
    await permissions.request(step).catch(() => {});
    await permissionsSync.run();
  }

  async function requestOpenPermissions() {
    const asked: PermissionStep[] = [];
    const next = () =>
      store.state.permissionStatus &&
      nextPermissionStep(store.state.permissionStatus, asked);
    for (let step = next(); step; step = next()) {
      await requestPermission(step);
      asked.push(step);
    }
  }

  const { saveTrip, returnHere } = saveCommands(store);

  return {
    ...placeCommands(store),
    /** Brings the snapshot up to now, and retries whatever is failing. */
    catchUp: changing(() => store.dispatch({ type: 'timePassed' })),
    quoteDrive: (request: QuoteRequest) => quoteDrive(store, request),
    saveTrip: changing(saveTrip),
    returnHere: changing(returnHere),
    markOnMyWay: onRunningTrip({ type: 'departed' }),
    markArrived: onRunningTrip({ type: 'ended', as: 'arrived' }),
    cancelTrip: onRunningTrip({ type: 'ended', as: 'cancelled' }),
    deleteHistoryEntry: changing((id: string) =>
      store.dispatch({ type: 'historyEntryDeleted', id }),
    ),
    deleteAllHistory: changing(async () => {
      store.dispatch({ type: 'historyCleared' });
      (await getSyncs())?.records.eraseDamagedCopies();
    }),
    acceptDamage: async () => (await getSyncs())?.records.replaceDamaged(),
    /** False if a value is out of range, and then nothing changes. */
    changeSettings: changing((changes: Partial<Settings>) => {
      const { defaultBufferMin, defaultWarningMin } = {
        ...store.state.settings,
        ...changes,
      };
      const isValid =
        areMinutesValid('bufferMin', defaultBufferMin) &&
        areMinutesValid('warningMin', defaultWarningMin);
      if (isValid) store.dispatch({ type: 'settingsChanged', changes });
      return isValid;
    }),
    requestPermission,
    requestOpenPermissions,
    openSystemSettings: () => permissions.openSystemSettings().catch(() => {}),
    readClipboard: () =>
      store.phone.readClipboard().catch(() => ({ kind: 'refused' }) as const),
  };
}

export type Commands = ReturnType<typeof createCommands>;

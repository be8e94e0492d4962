import type { PlannerEvent } from '../../core/events';
import type { PermissionStep, RunningTrip, Settings } from '../../core/model';
import { nextPermissionStep } from '../../core/permissions';
import { SECOND } from '../../core/time/units';
import { areMinutesValid } from '../../core/validation';
import type { Hub } from '../hub';
import type { Lane } from '../lane';
import type { Keepers } from '../launch';
import { waitAtMost } from '../timeLimit';
import { placeCommands } from './places';
import { quoteDrive, type QuoteRequest } from './quote';
import { saveCommands } from './save';

/** How long a command waits for a port that it can do without. */
const PATIENCE = 2 * SECOND;

export type TripResult =
  { kind: 'done'; trip: RunningTrip } | { kind: 'noTrip' };
export type Unavailable = { kind: 'storageUnavailable' };

export function createCommands(
  hub: Hub,
  getKeepers: () => Promise<Keepers | null>,
  grantsLane: Lane,
) {
  const { clock, permissions } = hub.phone;
  const grantsFirstRead = waitAtMost(clock, PATIENCE, grantsLane.serve());

  /** Waits for the launch, and resolves only once the change has reached the phone. */
  function changing<Args extends unknown[], Result>(
    change: (...args: Args) => Result | Promise<Result>,
  ) {
    return async (...args: Args): Promise<Result | Unavailable> => {
      const [keepers] = await Promise.all([getKeepers(), grantsFirstRead]);
      if (!keepers) return { kind: 'storageUnavailable' };
      const result = await change(...args);
      const written = keepers.alerts.serve().then(keepers.records.serve);
      await waitAtMost(
        clock,
        PATIENCE,
        Promise.all([written, keepers.liveActivity.serve()]),
      );
      return result;
    };
  }

  /** With a `tripId`, it leaves alone a trip that has replaced that one. */
  const onRunningTrip = (event: PlannerEvent) =>
    changing((tripId?: string): TripResult => {
      hub.dispatch({ type: 'timePassed' });
      const { trip } = hub;
      if (!trip || (tripId && tripId !== trip.id)) return { kind: 'noTrip' };
      hub.dispatch(event);
      return { kind: 'done', trip: hub.trip ?? trip };
    });

  async function requestPermission(step: PermissionStep) {
    // A failed prompt leaves the permission as it was, which the reread shows.
    await permissions.request(step).catch(() => {});
    await grantsLane.serve();
  }

  async function requestOpenPermissions() {
    const asked: PermissionStep[] = [];
    const next = () =>
      hub.state.grants && nextPermissionStep(hub.state.grants, asked);
    for (let step = next(); step; step = next()) {
      await requestPermission(step);
      asked.push(step);
    }
  }

  const { saveTrip, returnHere } = saveCommands(hub);

  return {
    ...placeCommands(hub),
    /** Brings the snapshot up to now, and retries whatever is failing. */
    catchUp: changing(() => hub.dispatch({ type: 'timePassed' })),
    quoteDrive: (request: QuoteRequest) => quoteDrive(hub, request),
    saveTrip: changing(saveTrip),
    returnHere: changing(returnHere),
    markOnMyWay: onRunningTrip({ type: 'departed' }),
    markArrived: onRunningTrip({ type: 'ended', as: 'arrived' }),
    cancelTrip: onRunningTrip({ type: 'ended', as: 'cancelled' }),
    deleteHistoryEntry: changing((id: string) =>
      hub.dispatch({ type: 'historyEntryDeleted', id }),
    ),
    deleteAllHistory: changing(async () => {
      hub.dispatch({ type: 'historyCleared' });
      (await getKeepers())?.records.eraseDamagedCopies();
    }),
    acceptDamage: async () => (await getKeepers())?.records.replaceDamaged(),
    /** False if a value is out of range, and then nothing changes. */
    changeSettings: changing((changes: Partial<Settings>) => {
      const { defaultBufferMin, defaultWarningMin } = {
        ...hub.state.settings,
        ...changes,
      };
      const isValid =
        areMinutesValid('bufferMin', defaultBufferMin) &&
        areMinutesValid('warningMin', defaultWarningMin);
      if (isValid) hub.dispatch({ type: 'settingsChanged', changes });
      return isValid;
    }),
    requestPermission,
    requestOpenPermissions,
    openSystemSettings: () => permissions.openSystemSettings().catch(() => {}),
    readClipboard: () =>
      hub.phone.readClipboard().catch(() => ({ kind: 'refused' }) as const),
  };
}

export type Commands = ReturnType<typeof createCommands>;

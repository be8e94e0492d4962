import type { PlannerEvent } from '../../core/events';
import { mapsAppSettings } from '../../core/mapsApps';
import type { MapsApp, RunningTrip, Settings } from '../../core/model';
import type { QuoteRequest } from '../../core/quote';
import { recalculationDueAt } from '../../core/schedule';
import { SECOND } from '../../core/time/units';
import { areMinutesValid } from '../../core/validation';
import { inBackgroundTask } from '../backgroundTask';
import type { Syncs } from '../launch';
import type { Locator } from '../locator';
import type { Reconciler } from '../reconciler';
import type { RuntimeStore } from '../runtimeStore';
import { waitAtMost } from '../timeout';
import { mapsAppCommands } from './mapsApps';
import { permissionCommands } from './permissions';
import { placeCommands } from './places';
import { quoteDrive } from './quote';
import { createSaveTrip } from './save';

/** How long a command waits for a port that it can do without. */
const PORT_LIMIT = 2 * SECOND;

export type TripResult =
  { kind: 'done'; trip: RunningTrip } | { kind: 'noTrip' };
export type Unavailable = { kind: 'storageUnavailable' };

export function createCommands(
  store: RuntimeStore,
  locator: Locator,
  getSyncs: () => Promise<Syncs | null>,
  permissionsSync: Reconciler,
) {
  const { clock, links } = store.phone;
  const permissionsFirstRead = waitAtMost(
    clock,
    PORT_LIMIT,
    permissionsSync.run(),
  );

  /** Waits for the launch, and resolves only once the change has reached the phone. */
  function command<Args extends unknown[], Result>(
    change: (...args: Args) => Result | Promise<Result>,
  ) {
    return (...args: Args) =>
      inBackgroundTask<Result | Unavailable>(store, async () => {
        const [syncs] = await Promise.all([getSyncs(), permissionsFirstRead]);
        if (!syncs) return { kind: 'storageUnavailable' };
        const result = await change(...args);
        const { alerts, alarms, records, liveActivity } = syncs;
        const written = Promise.all([alerts.run(), alarms.run()]).then(
          records.run,
        );
        await waitAtMost(
          clock,
          PORT_LIMIT,
          Promise.all([written, liveActivity.run()]),
        );
        return result;
      });
  }

  /** With a `tripId`, it leaves alone a trip that has replaced that one. */
  const tripCommand = (event: PlannerEvent) =>
    command((tripId?: string): TripResult => {
      store.dispatch({ type: 'timePassed' });
      const { trip } = store;
      if (!trip || (tripId && tripId !== trip.id)) return { kind: 'noTrip' };
      store.dispatch(event);
      return { kind: 'done', trip: store.trip ?? trip };
    });

  /** Waits for a recalculation that is running, or due within the limit. */
  async function waitForRecalculation(limitMs: number) {
    const isRecalculating = () => store.state.running?.tracking.isRecalculating;
    if (
      !isRecalculating() &&
      recalculationDueAt(store.state, store.now()) > store.now() + limitMs
    )
      return;
    let unsubscribe = () => {};
    const ended = new Promise<void>(resolve => {
      unsubscribe = store.watch(
        isRecalculating,
        () => isRecalculating() || resolve(),
      );
    });
    await waitAtMost(clock, limitMs, ended).finally(unsubscribe);
  }

  /** False if a value is out of range, and then nothing changes. */
  const changeSettings = command((changes: Partial<Settings>) => {
    const { defaultBufferMin, defaultWarningMin } = {
      ...store.state.settings,
      ...changes,
    };
    const isValid =
      areMinutesValid('bufferMin', defaultBufferMin) &&
      areMinutesValid('warningMin', defaultWarningMin);
    if (isValid) store.dispatch({ type: 'settingsChanged', changes });
    return isValid;
  });

  return {
    ...placeCommands(store, locator),
    ...mapsAppCommands(links),
    ...permissionCommands(store, permissionsSync),
    /** Brings the snapshot up to now, and retries whatever is failing. */
    catchUp: command(() => store.dispatch({ type: 'timePassed' })),
    quoteDrive: (request: QuoteRequest) => quoteDrive(store, locator, request),
    saveTrip: command(createSaveTrip(store, locator)),
    markOnMyWay: tripCommand({ type: 'markedOnMyWay' }),
    markNotLeft: tripCommand({ type: 'markedNotLeft' }),
    markArrived: tripCommand({ type: 'markedArrived' }),
    cancelTrip: tripCommand({ type: 'cancelled' }),
    waitForRecalculation,
    deleteHistoryEntry: command((id: string) =>
      store.dispatch({ type: 'historyEntryDeleted', id }),
    ),
    deleteAllHistory: command(async () => {
      store.dispatch({ type: 'historyCleared' });
      (await getSyncs())?.records.eraseDamagedCopies();
    }),
    acceptDamage: async () => (await getSyncs())?.records.replaceDamaged(),
    changeSettings,
    preferMapsApp: (app: MapsApp | null) =>
      changeSettings(mapsAppSettings(app)),
    readClipboard: () =>
      store.phone.readClipboard().catch(() => ({ kind: 'refused' }) as const),
  };
}

export type Commands = ReturnType<typeof createCommands>;

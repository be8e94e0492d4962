import type { CreatedVia, Fix, GeoPoint, RunningTrip } from '../../core/model';
import { MOVE_M, SPOT_FIX_AGE } from '../../core/thresholds';
import { SECOND } from '../../core/time/units';
import type { RecalculationFailure } from '../../core/tracking';
import { type Drive, driveToSave } from '../../core/traffic';
import type { TripPlan } from '../../core/trip';
import {
  type DraftErrors,
  validateDeadline,
  validateDraft,
  type TripDraft,
} from '../../core/validation';
import { isLocationAllowed } from '../../core/schedule';
import { askPosition } from '../requests';
import type { RuntimeStore } from '../runtimeStore';
import { withTimeout } from '../timeout';
import { type Quote, quoteDrive } from './quote';

/** The name is a nicety, and someone is waiting for Siri. */
const DESCRIBE_LIMIT = 3 * SECOND;

interface SaveTerms {
  /** The running trip that the user has agreed to replace. */
  replacesTripId?: string;
  /** After this nobody is waiting for the result, so no trip may start. */
  giveUpAt?: number;
}

interface Target extends SaveTerms {
  createdVia: CreatedVia;
  editsTripId?: string;
}

export interface SaveRequest extends TripDraft, Target {
  pickedOrigin?: GeoPoint;
}

export type SaveResult =
  | { kind: 'saved'; trip: RunningTrip }
  | { kind: 'invalid'; errors: DraftErrors }
  | { kind: 'wouldReplace'; running: RunningTrip }
  | { kind: 'noOrigin' }
  | { kind: 'noDriveTime'; failure: RecalculationFailure | null }
  /** The trip being edited has ended. */
  | { kind: 'noTrip' }
  /** A later save began while this one waited for the phone. */
  | { kind: 'overtaken' };

interface Prepared extends Pick<Quote, 'origin' | 'fix' | 'failure'> {
  kind: 'prepared';
  plan: TripPlan;
  drive: Drive;
}

export function saveCommands(store: RuntimeStore) {
  let saves = 0;

  function obstacleTo({
    editsTripId,
    replacesTripId,
  }: Target): SaveResult | null {
    store.dispatch({ type: 'timePassed' });
    const { trip } = store;
    if (editsTripId)
      return trip?.id === editsTripId ? null : { kind: 'noTrip' };
    return trip && trip.id !== replacesTripId
      ? { kind: 'wouldReplace', running: trip }
      : null;
  }

  function inTime(
    preparing: Promise<Prepared | SaveResult>,
    { giveUpAt }: SaveTerms,
  ) {
    if (giveUpAt === undefined) return preparing;
    return withTimeout(
      store.phone.clock,
      giveUpAt - store.now(),
      preparing,
    ).catch((): SaveResult => ({ kind: 'noDriveTime', failure: 'timeout' }));
  }

  async function commit(
    target: Target,
    prepare: () => Promise<Prepared | SaveResult>,
  ): Promise<SaveResult> {
    const obstacle = obstacleTo(target);
    if (obstacle) return obstacle;
    const save = ++saves;
    const askedAt = store.now();
    const departedBefore = store.trip?.departedAt;
    store.dispatch({ type: 'attemptAbandoned' });

    const prepared = await inTime(prepare(), target);
    if (save !== saves) return { kind: 'overtaken' };
    if (prepared.kind !== 'prepared') return prepared;
    const lateObstacle = obstacleTo(target);
    if (lateObstacle) return lateObstacle;

    const { plan, origin, drive, fix, failure } = prepared;
    const edited = target.editsTripId ? store.trip : null;
    const { id, createdVia } = edited ?? {
      id: store.phone.newUuid(),
      createdVia: target.createdVia,
    };
    store.dispatch({
      type: 'saved',
      saved: { id, createdVia, plan, origin, drive },
      askedAt,
      fix,
      failure,
    });
    // "On my way" said while this edit waited for Maps is the user's last word.
    if (edited && edited.departedAt !== departedBefore)
      store.dispatch({ type: 'departed' });
    return store.trip
      ? { kind: 'saved', trip: store.trip }
      : { kind: 'noTrip' };
  }

  async function saveTrip(request: SaveRequest): Promise<SaveResult> {
    const { destination, deadline, manualDriveMin } = request;
    const errors = validateDraft(request, store.now());
    if (!destination || deadline === null || Object.keys(errors).length > 0) {
      return { kind: 'invalid', errors };
    }
    const plan = { ...request, destination, deadline };
    return commit(request, async () => {
      const quote = await quoteDrive(store, plan);
      if (!quote) return { kind: 'noOrigin' };
      const drive = driveToSave(quote, manualDriveMin);
      return drive
        ? { ...quote, kind: 'prepared', plan, drive }
        : { kind: 'noDriveTime', failure: quote.failure };
    });
  }

  async function describe({ lat, lng }: Fix) {
    const { maps, clock } = store.phone;
    const found = await withTimeout(
      clock,
      DESCRIBE_LIMIT,
      maps.describe({ lat, lng }),
    ).catch(() => null);
    return {
      name: found?.name || 'Saved spot',
      address: found?.address ?? '',
      lat,
      lng,
    };
  }

  async function returnHere(
    deadline: number,
    terms: SaveTerms = {},
  ): Promise<SaveResult> {
    const fault = validateDeadline(deadline, store.now());
    if (fault) return { kind: 'invalid', errors: { deadline: fault } };
    return commit({ ...terms, createdVia: 'returnHere' }, async () => {
      const { permissionStatus, settings } = store.state;
      // An approximate or vague position can be kilometres off, and would be the destination for good.
      const mayLocate =
        isLocationAllowed(permissionStatus) &&
        permissionStatus?.isLocationPrecise;
      const fix = mayLocate
        ? await askPosition(store.phone, 'near', SPOT_FIX_AGE)
        : null;
      if (!fix || fix.accuracyM > MOVE_M) return { kind: 'noOrigin' };
      const plan = {
        destination: await describe(fix),
        deadline,
        bufferMin: settings.defaultBufferMin,
        warningMin: settings.defaultWarningMin,
      };
      const drive = {
        driveSec: 0,
        driveSource: 'here',
        trafficComputedAt: store.now(),
      } as const;
      return { kind: 'prepared', plan, origin: fix, fix, drive, failure: null };
    });
  }

  return { saveTrip, returnHere };
}

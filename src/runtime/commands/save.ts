import type { CreatedVia, Fix, GeoPoint, RunningTrip } from '../../core/model';
import { MOVE_M, SPOT_FIX_AGE } from '../../core/thresholds';
import { SECOND } from '../../core/time/units';
import type { RecalculationFailure } from '../../core/tracking';
import { type Drive, driveToSave } from '../../core/traffic';
import type { TripPlan } from '../../core/trip';
import {
  type DraftFaults,
  deadlineFault,
  draftFaults,
  type TripDraft,
} from '../../core/validation';
import { isLocationAllowed } from '../../core/wants';
import { askPosition } from '../askPhone';
import type { Hub } from '../hub';
import { withinTime } from '../timeLimit';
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
  | { kind: 'invalid'; faults: DraftFaults }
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

export function saveCommands(hub: Hub) {
  let saves = 0;

  function obstacleTo({
    editsTripId,
    replacesTripId,
  }: Target): SaveResult | null {
    hub.dispatch({ type: 'timePassed' });
    const { trip } = hub;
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
    return withinTime(hub.phone.clock, giveUpAt - hub.now(), preparing).catch(
      (): SaveResult => ({ kind: 'noDriveTime', failure: 'timeout' }),
    );
  }

  async function commit(
    target: Target,
    prepare: () => Promise<Prepared | SaveResult>,
  ): Promise<SaveResult> {
    const obstacle = obstacleTo(target);
    if (obstacle) return obstacle;
    const save = ++saves;
    const askedAt = hub.now();
    const departedBefore = hub.trip?.departedAt;
    hub.dispatch({ type: 'attemptAbandoned' });

    const prepared = await inTime(prepare(), target);
    if (save !== saves) return { kind: 'overtaken' };
    if (prepared.kind !== 'prepared') return prepared;
    const lateObstacle = obstacleTo(target);
    if (lateObstacle) return lateObstacle;

    const { plan, origin, drive, fix, failure } = prepared;
    const edited = target.editsTripId ? hub.trip : null;
    const { id, createdVia } = edited ?? {
      id: hub.phone.newUuid(),
      createdVia: target.createdVia,
    };
    hub.dispatch({
      type: 'saved',
      saved: { id, createdVia, plan, origin, drive },
      askedAt,
      fix,
      failure,
    });
    // "On my way" said while this edit waited for Maps is the user's last word.
    if (edited && edited.departedAt !== departedBefore)
      hub.dispatch({ type: 'departed' });
    return hub.trip ? { kind: 'saved', trip: hub.trip } : { kind: 'noTrip' };
  }

  async function saveTrip(request: SaveRequest): Promise<SaveResult> {
    const { destination, deadline, manualDriveMin } = request;
    const faults = draftFaults(request, hub.now());
    if (!destination || deadline === null || Object.keys(faults).length > 0) {
      return { kind: 'invalid', faults };
    }
    const plan = { ...request, destination, deadline };
    return commit(request, async () => {
      const quote = await quoteDrive(hub, plan);
      if (!quote) return { kind: 'noOrigin' };
      const drive = driveToSave(quote, manualDriveMin);
      return drive
        ? { ...quote, kind: 'prepared', plan, drive }
        : { kind: 'noDriveTime', failure: quote.failure };
    });
  }

  async function describe({ lat, lng }: Fix) {
    const { maps, clock } = hub.phone;
    const found = await withinTime(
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
    const fault = deadlineFault(deadline, hub.now());
    if (fault) return { kind: 'invalid', faults: { deadline: fault } };
    return commit({ ...terms, createdVia: 'returnHere' }, async () => {
      const { grants, settings } = hub.state;
      // An approximate or vague position can be kilometres off, and would be the destination for good.
      const mayLocate = isLocationAllowed(grants) && grants?.isLocationPrecise;
      const fix = mayLocate
        ? await askPosition(hub.phone, 'near', SPOT_FIX_AGE)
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
        trafficComputedAt: hub.now(),
      } as const;
      return { kind: 'prepared', plan, origin: fix, fix, drive, failure: null };
    });
  }

  return { saveTrip, returnHere };
}

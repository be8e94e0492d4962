import type { Goal } from '../../core/leaveTime';
import type { Fix, GeoPoint } from '../../core/model';
import {
  bestOrigin,
  failureAfter,
  type RecalculationFailure,
} from '../../core/tracking';
import { chooseDrive, type Drive } from '../../core/traffic';
import { goesTo } from '../../core/trip';
import { isLocationAllowed } from '../../core/schedule';
import { askPosition, askTraffic } from '../requests';
import type { RuntimeStore } from '../runtimeStore';

export interface QuoteRequest extends Goal {
  destination: GeoPoint;
  /** Where to start from if the phone cannot say. */
  pickedOrigin?: GeoPoint;
  /** The trip being edited, whose origin and drive stand in for missing ones. */
  editsTripId?: string;
}

export interface Quote {
  origin: GeoPoint;
  fix: Fix | null;
  /** What Maps says now. */
  drive: Drive | null;
  /** The edited trip's drive, if it is still to the same place. */
  keptDrive: Drive | null;
  failure: RecalculationFailure | null;
}

/** The drive for a preview or a save. Null when there is no origin to ask from. */
export async function quoteDrive(
  store: RuntimeStore,
  request: QuoteRequest,
): Promise<Quote | null> {
  const { destination, pickedOrigin, deadline, bufferMin } = request;
  const editing = () =>
    store.trip?.id === request.editsTripId ? store.state.running : null;
  const mayLocate = isLocationAllowed(store.state.permissionStatus);
  const fix = mayLocate ? await askPosition(store.phone, 'near') : null;
  const tracking = editing()?.tracking;
  const origin = fix ?? pickedOrigin ?? (tracking && bestOrigin(tracking));
  if (!origin) return null;

  const edited = editing()?.trip;
  const keptDrive = edited && goesTo(edited, destination) ? edited : null;
  const question = {
    deadline,
    bufferMin,
    isOnTheWay: false,
    knownSec: keptDrive?.driveSec ?? null,
  };
  const { answers, failure } = await askTraffic(
    store.phone,
    { origin, dest: destination },
    question,
  );
  const drive = chooseDrive(question, answers, store.now());
  return {
    origin,
    fix,
    drive,
    keptDrive,
    failure: failureAfter(drive, failure, fix !== null || !mayLocate),
  };
}

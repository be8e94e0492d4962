import type { Goal } from '../../core/leaveTime';
import type { Fix, GeoPoint } from '../../core/model';
import {
  bestOrigin,
  failureAfter,
  type RecalculationFailure,
} from '../../core/tracking';
import { chooseDrive, type Drive } from '../../core/traffic';
import { goesTo } from '../../core/trip';
import { isLocationAllowed } from '../../core/wants';
import { askPosition, askTraffic } from '../askPhone';
import type { Hub } from '../hub';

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
  hub: Hub,
  request: QuoteRequest,
): Promise<Quote | null> {
  const { destination, pickedOrigin, deadline, bufferMin } = request;
  const editing = () =>
    hub.trip?.id === request.editsTripId ? hub.state.running : null;
  const mayLocate = isLocationAllowed(hub.state.grants);
  const fix = mayLocate ? await askPosition(hub.phone, 'near') : null;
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
    hub.phone,
    { origin, dest: destination },
    question,
  );
  const drive = chooseDrive(question, answers, hub.now());
  return {
    origin,
    fix,
    drive,
    keptDrive,
    failure: failureAfter(drive, failure, fix !== null || !mayLocate),
  };
}

import { driveFrom, driveOf, type Origin } from './drive';
import { estimateDrive } from './estimate';
import type { Goal } from './leaveTime';
import type { CreatedVia, Drive, Fix, GeoPoint } from './model';
import { bestOrigin, type Running } from './tracking';
import type { TrafficQuestion, TrafficResult } from './traffic';
import { goesTo } from './trip';

export interface QuoteRequest extends Goal {
  destination: GeoPoint;
  createdVia: CreatedVia;
  /** Used in place of the phone's position. */
  pickedOrigin?: Origin;
  /** The trip being edited, whose origin and drive stand in for missing ones. */
  editsTripId?: string;
}

/** The drive for a preview or a save. */
export interface Quote extends TrafficResult {
  question: TrafficQuestion;
  fix: Fix | null;
}

/** Null when there is no origin to ask from. */
export function quoteQuestion(
  { destination, deadline, bufferMin, pickedOrigin }: QuoteRequest,
  edited: Running | null,
  { fix, mayLocate }: { fix: Fix | null; mayLocate: boolean },
): TrafficQuestion | null {
  const origin = pickedOrigin ?? fix ?? (edited && bestOrigin(edited.tracking));
  if (!origin) return null;
  const kept = edited && goesTo(edited.trip, destination) ? edited.trip : null;
  return {
    origin,
    isOriginGuessed: mayLocate && !pickedOrigin && !fix,
    destination,
    deadline,
    bufferMin,
    isOnTheWay: kept?.state === 'onMyWay',
    known: kept && driveOf(kept),
  };
}

/** Maps' answer; failing that the user's minutes; failing those, what the edited trip knew. */
export function driveToSave(
  { drive, question }: Quote,
  manualDriveMin: number | undefined,
): Drive | null {
  if (drive) return drive;
  return manualDriveMin === undefined
    ? (estimateDrive(question) ?? question.known)
    : driveFrom(question.origin, manualDriveMin * 60, 'manual', null);
}

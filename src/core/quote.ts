import { departureStatus } from './departure';
import { driveFrom, driveOf, type Origin } from './drive';
import { estimateDrive } from './estimate';
import { type Goal, parkBy } from './leaveTime';
import type { CreatedVia, Drive, Fix, GeoPoint } from './model';
import { SECOND } from './time/units';
import { bestOrigin, type Running } from './tracking';
import type { TrafficQuestion, TrafficResult } from './traffic';
import { goesTo } from './trip';

/** The preview asks again each minute, and a position and an answer can take half of one more. */
const QUOTE_LIFETIME = 90 * SECOND;

export interface QuoteRequest extends Goal {
  destination: GeoPoint;
  createdVia: CreatedVia;
  /** Used in place of the phone's position. */
  pickedOrigin?: Origin | null;
  /** The trip being edited, whose origin and drive stand in for missing ones. */
  editsTripId?: string;
  /** What the preview shows for this route. It stands in likewise. */
  shownQuote?: Quote | null;
}

/** The drive for a preview or a save. */
export interface Quote extends TrafficResult {
  question: TrafficQuestion;
  fix: Fix | null;
}

/** `checking` was asked for another arrival time; the last two are Maps' answer with a doubt. */
export type QuoteStatus =
  'current' | 'checking' | 'old' | 'partial' | 'noPosition';

/** A save takes a current quote as it is, so that the trip has the times that the form showed. */
export function quoteStatus(
  { drive, failure, question }: Quote,
  goal: Goal,
  now: number,
): QuoteStatus {
  if (!drive || Math.abs(now - computedAt(drive)) > QUOTE_LIFETIME)
    return 'old';
  if (failure === 'partial' || failure === 'noPosition') return failure;
  return parkBy(question) === parkBy(goal) ? 'current' : 'checking';
}

const computedAt = (drive: Drive) => drive.trafficComputedAt ?? 0;

const newerOf = (first: Drive | null, second: Drive | null) =>
  !first || (second && computedAt(second) > computedAt(first)) ? second : first;

/** Null when there is no origin to ask from. */
export function quoteQuestion(
  { destination, deadline, bufferMin, pickedOrigin, shownQuote }: QuoteRequest,
  edited: Running | null,
  { fix, mayLocate }: { fix: Fix | null; mayLocate: boolean },
  now: number,
): TrafficQuestion | null {
  const origin =
    pickedOrigin ??
    fix ??
    (edited ? bestOrigin(edited.tracking) : shownQuote?.question.origin);
  if (!origin) return null;
  const kept = edited && goesTo(edited.trip, destination) ? edited.trip : null;
  const shown = shownQuote
    ? (shownQuote.drive ?? shownQuote.question.known)
    : null;
  return {
    origin,
    isOriginGuessed: mayLocate && !pickedOrigin && !fix,
    destination,
    deadline,
    bufferMin,
    ...departureStatus(kept, now),
    known: newerOf(kept && driveOf(kept), shown),
  };
}

/** Maps' answer; failing that the user's minutes; failing those, what the edited trip or the preview knew. */
export function driveToSave(
  { drive, question }: Quote,
  manualDriveMin: number | undefined,
): Drive | null {
  if (drive) return drive;
  return manualDriveMin === undefined
    ? (estimateDrive(question) ?? question.known)
    : driveFrom(question.origin, manualDriveMin * 60, 'manual', null);
}

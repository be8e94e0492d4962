import { driveFrom, lastRealDrive, type Origin } from './drive';
import { metresBetween } from './geo';
import { type Goal, leaveAtFor, parkBy } from './leaveTime';
import type { Drive, GeoPoint, MapsFailure } from './model';
import {
  LIVE_TRAFFIC_HORIZON,
  LONGEST_DRIVE,
  MOVE_M,
  OVERDUE_AFTER,
} from './thresholds';
import { SECOND } from './time/units';

export type TrafficKind = 'live' | 'expected';

export interface TrafficQuestion extends Goal {
  origin: Origin;
  /** The origin is only where the phone last was. */
  isOriginGuessed: boolean;
  destination: GeoPoint;
  isOnTheWay: boolean;
  /** On the way only by a guess, with the leave alert still to ring. */
  isLeaveAlertOwed: boolean;
  /** The drive so far to this destination, if there is one. */
  known: Drive | null;
}

export interface TrafficReport {
  /** Seconds of driving, for each kind of traffic that Maps answered for. */
  answers: Partial<Record<TrafficKind, number>>;
  /** Why an answer is missing, if one is. */
  failure: MapsFailure | null;
}

/** `partial` is one answer out of two. */
export type RecalculationFailure = MapsFailure | 'partial' | 'noPosition';

export interface TrafficResult {
  /** Null when Maps gave nothing that can be used. */
  drive: Drive | null;
  failure: RecalculationFailure | null;
}

export const hasNoSignal = (failure: RecalculationFailure | null) =>
  failure === 'offline' || failure === 'timeout';

export const isPossibleDrive = (driveSec: number) =>
  driveSec >= 0 && driveSec * SECOND <= LONGEST_DRIVE;

export const isLeavingFarOff = (goal: Goal, driveSec: number, now: number) =>
  leaveAtFor(goal, driveSec) - now > LIVE_TRAFFIC_HORIZON;

/** Never depends on the phase, or stepping back a phase would loop. */
function trafficThatCounts(
  question: TrafficQuestion,
  expectedSec: number | undefined,
  now: number,
): TrafficKind[] {
  // Dropping expected traffic on a guess could put the leave alert back by any amount.
  const hasLeft = question.isOnTheWay && !question.isLeaveAlertOwed;
  if (hasLeft || now >= parkBy(question)) return ['live'];
  const isFarOff =
    expectedSec !== undefined && isLeavingFarOff(question, expectedSec, now);
  return isFarOff ? ['expected'] : ['live', 'expected'];
}

/** Before leaving, the last known place is a fair guess. On the way it is surely wrong. */
export const trafficToAsk = (
  question: TrafficQuestion,
  now: number,
): TrafficKind[] =>
  question.isOnTheWay && question.isOriginGuessed
    ? []
    : trafficThatCounts(question, question.known?.driveSec, now);

/** After asking only about expected traffic: that failed, or showed that leaving is near. */
export const needsLiveTraffic = (
  question: TrafficQuestion,
  { answers, failure }: TrafficReport,
  now: number,
) =>
  !hasNoSignal(failure) &&
  trafficThatCounts(question, answers.expected, now).includes('live');

/** The missing answer may have been the slower one, so half of them buys time only by coming nearer. */
function isHalfAnswerTrusted(
  question: TrafficQuestion,
  driveSec: number,
  now: number,
) {
  const { known, origin, destination } = question;
  if (!known || known.trafficComputedAt === null) return true;
  const real = lastRealDrive(known, destination);
  const isNearer =
    real.distanceM - metresBetween(origin, destination) >= MOVE_M;
  return (
    driveSec >= real.driveSec ||
    (isNearer && !isLeavingFarOff(question, real.driveSec, now))
  );
}

/** The slowest answer that counts. */
export function trafficResult(
  question: TrafficQuestion,
  { answers, failure }: TrafficReport,
  now: number,
): TrafficResult {
  const kinds = trafficThatCounts(question, answers.expected, now);
  const drives = kinds.flatMap(kind => {
    const driveSec = answers[kind];
    return driveSec === undefined
      ? []
      : driveFrom(question.origin, driveSec, kind, now);
  });
  const [slowest] = drives.sort((a, b) => b.driveSec - a.driveSec);
  if (slowest && drives.length < kinds.length) {
    return {
      drive: isHalfAnswerTrusted(question, slowest.driveSec, now)
        ? slowest
        : null,
      failure: 'partial',
    };
  }
  // A drive from a guessed origin is used, but it is not passed off as up to date.
  const noPosition = question.isOriginGuessed ? 'noPosition' : null;
  return slowest
    ? { drive: slowest, failure: noPosition }
    : { drive: null, failure: failure ?? noPosition };
}

export const isTrafficStale = (
  { trafficComputedAt, driveSource }: Drive,
  failure: RecalculationFailure | null,
  now: number,
) =>
  failure !== null ||
  driveSource === 'estimate' ||
  trafficComputedAt === null ||
  now - trafficComputedAt > OVERDUE_AFTER;

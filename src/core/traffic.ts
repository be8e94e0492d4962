import { type Goal, leaveAtFor, parkBy } from './leaveTime';
import type { DriveSource, MapsFailure } from './model';
import { LIVE_TRAFFIC_HORIZON, LONGEST_DRIVE } from './thresholds';
import { SECOND } from './time/units';

export type TrafficKind = 'live' | 'expected';

/** Seconds of driving, for each kind of traffic that Maps answered for. */
export type TrafficAnswers = Partial<Record<TrafficKind, number>>;

export interface TrafficReport {
  answers: TrafficAnswers;
  /** Why an answer is missing, if one is. */
  failure: MapsFailure | null;
}

export interface Drive {
  driveSec: number;
  driveSource: DriveSource;
  trafficComputedAt: number | null;
}

export interface TrafficQuestion extends Goal {
  isOnTheWay: boolean;
  /** The drive so far to this destination, if there is one. */
  knownSec: number | null;
}

export const isPossibleDrive = (driveSec: number) =>
  driveSec >= 0 && driveSec * SECOND <= LONGEST_DRIVE;

export const isLeavingFarOff = (leaveAt: number, now: number) =>
  leaveAt - now > LIVE_TRAFFIC_HORIZON;

/** Never depends on the phase, or stepping back a phase would loop. */
export function trafficThatCounts(
  question: TrafficQuestion,
  expectedSec: number | null,
  now: number,
): TrafficKind[] {
  if (question.isOnTheWay || now >= parkBy(question)) return ['live'];
  const isFarOff =
    expectedSec !== null &&
    isLeavingFarOff(leaveAtFor(question, expectedSec), now);
  return isFarOff ? ['expected'] : ['live', 'expected'];
}

/** The slowest answer that counts. Null means that the drive stays as it was. */
export function chooseDrive(
  question: TrafficQuestion,
  answers: TrafficAnswers,
  now: number,
): Drive | null {
  let slowest: Drive | null = null;
  let isComplete = true;
  for (const kind of trafficThatCounts(
    question,
    answers.expected ?? null,
    now,
  )) {
    const driveSec = answers[kind];
    if (driveSec === undefined) {
      isComplete = false;
    } else if (!slowest || driveSec > slowest.driveSec) {
      slowest = { driveSec, driveSource: kind, trafficComputedAt: now };
    }
  }
  // The missing answer may have been the slower one, so half of them never buys time.
  const isTrusted =
    isComplete || (slowest?.driveSec ?? 0) >= (question.knownSec ?? 0);
  return isTrusted ? slowest : null;
}

/** Maps' answer; failing that the user's minutes; failing those, the drive that the trip had. */
export function driveToSave(
  { drive, keptDrive }: { drive: Drive | null; keptDrive: Drive | null },
  manualDriveMin: number | undefined,
): Drive | null {
  if (drive || manualDriveMin === undefined) return drive ?? keptDrive;
  return {
    driveSec: manualDriveMin * 60,
    driveSource: 'manual',
    trafficComputedAt: null,
  };
}

import { driveOrigin } from './drive';
import { metresMoved } from './fixes';
import { metresBetween } from './geo';
import type { Drive, Fix } from './model';
import { MOVE_M, SURPRISE } from './thresholds';
import { SECOND } from './time/units';

/** A result far from the drive before it, waiting for a second one. */
export interface Surprise {
  before: Drive;
  result: Drive;
}

/**
 * Which drive counts, and whether to ask again. A slower surprise counts at
 * once, since leaving early is the smaller harm. A faster one needs a second.
 */
export function weighResult(
  current: Drive,
  result: Drive,
  waiting: Surprise | null,
): { drive: Drive; surprise: Surprise | null } {
  const [first, second] = waiting
    ? [waiting.before, waiting.result]
    : [current, current];
  const [fastest, slowest] =
    first.driveSec < second.driveSec ? [first, second] : [second, first];
  const isFarSlower = (a: Drive, b: Drive) =>
    (a.driveSec - b.driveSec) * SECOND > SURPRISE;

  if (isFarSlower(fastest, result))
    return { drive: fastest, surprise: { before: fastest, result } };
  return {
    drive: result,
    surprise: isFarSlower(result, slowest) ? { before: current, result } : null,
  };
}

/** The surprise came of a move, and this fix shows that the move never happened. */
export function wasWildFix({ before, result }: Surprise, fix: Fix): boolean {
  const [from, to] = [driveOrigin(before), driveOrigin(result)];
  return metresMoved(to, fix) - metresBetween(from, fix) >= MOVE_M;
}

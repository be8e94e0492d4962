import { driveOrigin } from './drive';
import { metresMoved } from './fixes';
import { metresBetween } from './geo';
import type { Drive, Fix } from './model';
import { MOVE_M, SURPRISE, SURPRISE_HOLD } from './thresholds';
import { SECOND } from './time/units';

/** A result far from the drive before it, waiting for a second one. */
export interface Surprise {
  before: Drive;
  result: Drive;
  at: number;
}

/**
 * Which drive counts, and whether to ask again. A slower surprise counts at
 * once, since leaving early is the smaller harm. A faster one needs a second.
 */
export function weighResult(
  current: Drive,
  result: Drive,
  waiting: Surprise | null,
  at: number,
): { drive: Drive; surprise: Surprise | null } {
  const [first, second] = waiting
    ? [waiting.before, waiting.result]
    : [current, current];
  const [fastest, slowest] =
    first.driveSec < second.driveSec ? [first, second] : [second, first];
  const isFarSlower = (a: Drive, b: Drive) =>
    (a.driveSec - b.driveSec) * SECOND > SURPRISE;

  if (isFarSlower(fastest, result))
    return { drive: fastest, surprise: { before: fastest, result, at } };
  return {
    drive: result,
    surprise: isFarSlower(result, slowest)
      ? { before: current, result, at }
      : null,
  };
}

/** The surprise came of a move, and a fix straight after it shows that the move never happened. */
export function wasWildFix(
  { before, result, at }: Surprise,
  fix: Fix,
): boolean {
  const [from, to] = [driveOrigin(before), driveOrigin(result)];
  return (
    fix.at - at <= SURPRISE_HOLD &&
    metresMoved(to, fix) - metresBetween(from, fix) >= MOVE_M
  );
}

import { MapsError, type Phone } from '../api/ports';
import { isPossibleFix } from '../core/geo';
import { parkBy } from '../core/leaveTime';
import type { Fix, FixAccuracy, GeoPoint, MapsFailure } from '../core/model';
import { FIX_TIMEOUT, FRESH_FIX_AGE, MAPS_TIMEOUT } from '../core/thresholds';
import { isFresh } from '../core/tracking';
import {
  isPossibleDrive,
  type TrafficKind,
  type TrafficQuestion,
  type TrafficReport,
  trafficThatCounts,
} from '../core/traffic';
import { TimeoutError, withTimeout } from './timeout';

export function mapsFailureOf(error: unknown): MapsFailure {
  if (error instanceof MapsError) return error.reason;
  return error instanceof TimeoutError ? 'timeout' : 'offline';
}

/** Null when the phone gives no believable position in time. */
export async function askPosition(
  { positioning, clock }: Phone,
  accuracy: FixAccuracy,
  maxAgeMs = FRESH_FIX_AGE,
): Promise<Fix | null> {
  try {
    const asking = positioning.currentFix({
      accuracy,
      maxAgeMs,
      timeoutMs: FIX_TIMEOUT,
    });
    const fix = await withTimeout(clock, FIX_TIMEOUT, asking);
    return isPossibleFix(fix) && isFresh(fix, clock.now()) ? fix : null;
  } catch {
    return null;
  }
}

export async function askTraffic(
  { maps, clock }: Phone,
  route: { origin: GeoPoint; dest: GeoPoint },
  question: TrafficQuestion,
): Promise<TrafficReport> {
  const report: TrafficReport = { answers: {}, failure: null };

  async function ask(kind: TrafficKind) {
    const askedAt = clock.now();
    try {
      const arriveBy = kind === 'expected' ? parkBy(question) : undefined;
      const asking = maps.getDriveTime(route.origin, route.dest, arriveBy);
      const { driveSec } = await withTimeout(clock, MAPS_TIMEOUT, asking);
      // After a suspension an old answer can arrive ahead of its timer.
      if (clock.now() - askedAt > MAPS_TIMEOUT) throw new MapsError('timeout');
      if (!isPossibleDrive(driveSec)) throw new MapsError('offline');
      report.answers[kind] = Math.ceil(driveSec);
    } catch (error) {
      report.failure = mapsFailureOf(error);
    }
  }

  const asked = trafficThatCounts(question, question.knownSec, clock.now());
  await Promise.all(asked.map(ask));
  // The answer may show that leaving is nearer than was thought.
  const expectedSec = report.answers.expected;
  if (expectedSec !== undefined && !asked.includes('live')) {
    if (trafficThatCounts(question, expectedSec, clock.now()).includes('live'))
      await ask('live');
  }
  return report;
}

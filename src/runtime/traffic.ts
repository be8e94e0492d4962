import { MapsError, type Phone } from '../api/ports';
import { parkBy } from '../core/leaveTime';
import type { MapsFailure } from '../core/model';
import { MAPS_TIMEOUT } from '../core/thresholds';
import { SECOND } from '../core/time/units';
import {
  isPossibleDrive,
  needsLiveTraffic,
  type TrafficKind,
  type TrafficQuestion,
  type TrafficReport,
  trafficToAsk,
} from '../core/traffic';
import { TimeoutError, withTimeout } from './timeout';

/** A timer is this late only after a suspension. */
const TIMER_SLACK = SECOND;

export function mapsFailureOf(error: unknown): MapsFailure {
  if (error instanceof MapsError) return error.reason;
  return error instanceof TimeoutError ? 'timeout' : 'offline';
}

export async function fetchTraffic(
  { maps, clock }: Phone,
  question: TrafficQuestion,
): Promise<TrafficReport> {
  const report: TrafficReport = { answers: {}, failure: null };
  const giveUpAt = clock.now() + MAPS_TIMEOUT;

  async function ask(kind: TrafficKind) {
    try {
      const arriveBy = kind === 'expected' ? parkBy(question) : undefined;
      const request = maps.getDriveTime(
        question.origin,
        question.destination,
        arriveBy,
      );
      const { driveSec } = await withTimeout(
        clock,
        Math.min(giveUpAt - clock.now(), MAPS_TIMEOUT),
        request,
      );
      if (!isPossibleDrive(driveSec)) throw new MapsError('offline');
      report.answers[kind] = Math.ceil(driveSec);
    } catch (error) {
      report.failure = mapsFailureOf(error);
    }
  }

  const kinds = trafficToAsk(question, clock.now());
  await Promise.all(kinds.map(ask));
  if (
    kinds.join() === 'expected' &&
    needsLiveTraffic(question, report, clock.now())
  )
    await ask('live');
  const wasSuspended = clock.now() > giveUpAt + TIMER_SLACK;
  return wasSuspended ? { answers: {}, failure: 'timeout' } : report;
}

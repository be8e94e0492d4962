import { minutesLate } from '../../src/core/leaveTime';
import { isTrafficStale } from '../../src/core/tracking';
import type { Harness } from '../harness';

export function lookAt(harness: Harness) {
  const { alerts, liveActivity, positioning, clock } = harness.phone;
  const { trip, trafficFailure, history } = harness.runtime.snapshot();
  const minuteOf = (instant: number | null = null) =>
    instant === null ? null : harness.minuteAt(instant);
  return {
    state: trip?.state ?? null,
    readyAt: minuteOf(trip?.readyAt),
    leaveAt: minuteOf(trip?.leaveAt),
    etaAt: minuteOf(trip?.etaAt),
    lateMin: trip && minutesLate(trip, clock.now()),
    stale: trip !== null && isTrafficStale(trip, trafficFailure, clock.now()),
    history: history.map(ended => ended.state),
    tracking: positioning.watcher !== null,
    readyAlertAt: minuteOf(alerts.pendingAt('ready')),
    leaveAlertAt: minuteOf(alerts.pendingAt('leave')),
    activity: liveActivity.running?.state.phase ?? null,
  };
}

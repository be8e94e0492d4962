import { currentEta, minutesLate } from '../../src/core/eta';
import { isTrafficStale } from '../../src/core/traffic';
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
    etaAt:
      trip?.state === 'onMyWay'
        ? minuteOf(currentEta(trip, clock.now()))
        : null,
    lateMin: trip && minutesLate(trip, clock.now()),
    stale: trip !== null && isTrafficStale(trip, trafficFailure, clock.now()),
    history: history.map(ended => ended.state),
    minutesEarly: history[0]?.outcomeMinutesEarly ?? null,
    tracking: positioning.accuracy !== null,
    readyAlertAt: minuteOf(alerts.pendingAt('ready')),
    leaveAlertAt: minuteOf(alerts.pendingAt('leave')),
    activity: liveActivity.running?.state.phase ?? null,
    lockScreen: liveActivity.drawn?.phase ?? null,
  };
}

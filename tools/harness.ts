import { setImmediate } from 'node:timers/promises';
import { StandInPhone } from '../src/api/standin';
import { AIRPORT } from '../src/api/standin/places';
import { METRES_PER_DEGREE } from '../src/core/geo';
import { MINUTE } from '../src/core/time/units';
import { startApp } from '../src/startApp';
import type { Runtime } from '../src/runtime';

/** The real runtime on a stand-in phone, with time in minutes from the start. */
export class Harness {
  readonly phone: StandInPhone;
  private readonly startedAt: number;
  private latest: Runtime | null = null;

  constructor(start: string, timeZone: string) {
    this.startedAt = Date.parse(start);
    this.phone = new StandInPhone({
      now: this.startedAt,
      regional: { timeZone, locale: 'en-US', uses24HourClock: true },
      launchApp: ports => (this.latest = startApp(ports)),
      settle: setImmediate,
    });
  }

  /** The runtime of the last launch. */
  get runtime(): Runtime {
    if (!this.latest) throw new Error('The app has not been launched');
    return this.latest;
  }

  instantAt(minute: number) {
    return this.startedAt + Math.round(minute * MINUTE);
  }

  minuteAt(instant: number) {
    return (instant - this.startedAt) / MINUTE;
  }

  get minute() {
    return this.minuteAt(this.phone.clock.now());
  }

  advanceTo(minute: number) {
    return this.phone.advanceTo(this.instantAt(minute));
  }

  settle() {
    return this.phone.advanceBy(0);
  }

  /** Puts the phone this many metres north and east of the airport. */
  moveAway(northM: number, eastM = 0, accuracyM?: number) {
    const lat = AIRPORT.lat + northM / METRES_PER_DEGREE;
    const lng =
      AIRPORT.lng +
      eastM / METRES_PER_DEGREE / Math.cos((AIRPORT.lat * Math.PI) / 180);
    this.phone.positioning.moveTo({ lat, lng }, accuracyM);
  }
}

import { StandInPhone } from '../src/api/standin';
import { SECOND } from '../src/core/time/units';
import type { Runtime } from '../src/runtime';
import { startApp } from '../src/startApp';
import { SimulatedCar } from './car';
import { SampleTrip } from './sampleTrip';

/** Simulated seconds for each real one. */
export const SPEEDS = { paused: 0, normal: 1, fast: 10, fastest: 120 };
export type Speed = keyof typeof SPEEDS;

const FRAME_MS = 100;
/** A fast clock waits for a slow or hidden page, or a whole phase could pass unseen. */
const LONGEST_FAST_FRAME_MS = 250;

// Not a timeout: browsers slow those down, and skipping a day takes hundreds of turns.
const nextTurn = () =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

function browserRegional() {
  const { timeZone, locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { timeZone, locale, uses24HourClock: !hour12 };
}

/** The stand-in phone, with its clock moved along by the browser's. */
export class Simulation {
  readonly phone: StandInPhone;
  readonly car: SimulatedCar;
  readonly sampleTrip = new SampleTrip(this);
  speed: Speed = 'normal';
  /** A new key mounts the app afresh, on Home. */
  appKey = 0;
  private lastRuntime: Runtime | null = null;
  private version = 0;
  private skipMs = 0;
  private readonly listeners = new Set<() => void>();

  constructor(now: number) {
    this.phone = new StandInPhone({
      now,
      regional: browserRegional(),
      settle: nextTurn,
      launchApp: ports => {
        this.lastRuntime = startApp(ports);
        this.appKey++;
      },
    });
    this.car = new SimulatedCar(this.phone);
  }

  get runtime() {
    return this.phone.mode === 'killed' ? null : this.lastRuntime;
  }

  /** As the app last knew it, since a trip outlives a kill. */
  get trip() {
    return this.lastRuntime?.snapshot().trip ?? null;
  }

  get isSkipping() {
    return this.skipMs > 0;
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getVersion = () => this.version;

  /** Makes a change, and shows the result. */
  update(change: () => unknown) {
    change();
    this.sampleTrip.advance();
    this.version++;
    this.listeners.forEach(listener => listener());
  }

  skip(ms: number) {
    this.update(() => (this.skipMs += ms));
  }

  async run() {
    for (let last = performance.now(); ;) {
      await new Promise(resolve => setTimeout(resolve, FRAME_MS));
      const elapsed = Math.round(performance.now() - last);
      last += elapsed;
      const rate = SPEEDS[this.speed];
      const counted =
        rate > 1 ? Math.min(elapsed, LONGEST_FAST_FRAME_MS) : elapsed;
      const { skipMs } = this;
      await this.advanceBy(counted * rate + skipMs);
      this.update(() => (this.skipMs -= skipMs));
    }
  }

  /** The car and the sample act on each simulated second, so every speed and skip gives the same trip. */
  private async advanceBy(ms: number) {
    const { phone, car, sampleTrip } = this;
    const end = phone.clock.now() + ms;
    while (car.isDriving || sampleTrip.isPlaying) {
      const nextSecond = (Math.floor(phone.clock.now() / SECOND) + 1) * SECOND;
      if (nextSecond > end) break;
      await phone.advanceTo(nextSecond);
      car.driveOneSecond();
      sampleTrip.advance();
    }
    await phone.advanceTo(end);
  }
}

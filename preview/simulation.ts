import { StandInPhone } from '../src/api/standin';
import { startApp } from '../src/startApp';
import type { Runtime } from '../src/runtime';

const STEP_MS = 100;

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
  runtime: Runtime | null = null;
  launches = 0;
  /** Simulated seconds for each real one. */
  speed = 1;
  private version = 0;
  private skipMs = 0;
  private readonly listeners = new Set<() => void>();

  constructor(now: number) {
    this.phone = new StandInPhone({
      now,
      regional: browserRegional(),
      settle: nextTurn,
      launchApp: ports => {
        this.runtime = startApp(ports);
        this.launches++;
      },
    });
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getVersion = () => this.version;

  /** Changes the phone, and shows the result. */
  act(change: () => unknown) {
    change();
    this.version++;
    this.listeners.forEach(listener => listener());
  }

  skip(ms: number) {
    this.skipMs += ms;
  }

  async run() {
    for (let last = performance.now(); ;) {
      await new Promise(resolve => setTimeout(resolve, STEP_MS));
      const elapsed = Math.round(performance.now() - last);
      last += elapsed;
      const step = elapsed * this.speed + this.skipMs;
      this.skipMs = 0;
      await this.phone.advanceBy(step);
      this.act(() => {});
    }
  }
}

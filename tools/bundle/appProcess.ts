import type { FakeDevice } from './device';

const NATIVE_CALL_MS = 20;
const BACKGROUND_TASK_MS = 30_000;

/** A process in the background, which is suspended the moment that nothing holds it awake. */
export class AppProcess {
  /** Timers and native calls that have yet to run. */
  readonly waiting = new Set<object>();
  readonly backgroundTasks = new Map<string, () => void>();
  watch: { keepsAppAwake: boolean } | null = null;

  private state: 'running' | 'suspended' | 'killed' = 'running';
  private overdue: (() => void)[] = [];

  constructor(readonly device: FakeDevice) {}

  /** At once, or else on resuming. */
  run(work: () => void) {
    if (this.state === 'running') work();
    else this.overdue.push(work);
  }

  after(ms: number, work: () => void) {
    const token = {};
    this.waiting.add(token);
    const cancel = this.device.clock.after(ms, () =>
      this.run(() => this.waiting.delete(token) && work()),
    );
    return () => {
      this.waiting.delete(token);
      cancel();
    };
  }

  /** A native method that returns a promise. It has no effect until it has run. */
  call<Result>(work: () => Result, ms = NATIVE_CALL_MS) {
    return new Promise<void>(resolve => this.after(ms, resolve)).then(work);
  }

  beginBackgroundTask(name: string) {
    const cancelExpiry = this.device.clock.after(BACKGROUND_TASK_MS, () =>
      this.run(() => {
        this.device.faults.push(`Background task "${name}" ran out`);
        this.endBackgroundTask(name);
      }),
    );
    this.backgroundTasks.set(name, cancelExpiry);
  }

  endBackgroundTask(name: string) {
    this.backgroundTasks.get(name)?.();
    this.backgroundTasks.delete(name);
    this.suspendIfIdle();
  }

  suspendIfIdle() {
    const isHeld =
      this.watch?.keepsAppAwake ||
      this.backgroundTasks.size > 0 ||
      this.device.requests.size > 0;
    if (!isHeld && this.state === 'running') this.state = 'suspended';
  }

  resume() {
    this.state = 'running';
    this.overdue.splice(0).forEach(work => this.run(work));
  }

  kill() {
    this.state = 'killed';
  }
}

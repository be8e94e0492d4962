import type { Phone, Unsubscribe } from '../api/ports';
import type { PlannerEvent } from '../core/events';
import type { Regional } from '../core/model';
import { advance } from '../core/planner';
import { launchState, type PlannerState } from '../core/state';

export type StorageStatus =
  'loading' | 'ready' | 'unreadable' | 'fromNewerVersion';

/** What the runtime has found out about the phone, beside the planner's state. */
export interface RuntimeStatus {
  regional: Regional;
  storageStatus: StorageStatus;
  isWriteFailing: boolean;
  hasDamagedRecords: boolean;
  isAlertRefused: boolean;
  isAlarmRefused: boolean;
}

/** Holds the one state, applies events to it in order, and notifies its listeners. */
export class RuntimeStore {
  state: PlannerState;
  status: RuntimeStatus;
  /** The instant that the state has caught up to. */
  caughtUpAt = 0;
  /** One for each port that is behind the state. It resolves when that port has caught up. */
  readonly pendingSyncs = new Set<Promise<void>>();
  private readonly listeners = new Set<() => void>();
  private isNotifying = false;
  private hasChanged = false;

  constructor(readonly phone: Phone) {
    this.state = launchState(phone.lifecycle.isForeground(), this.now());
    this.status = {
      regional: phone.regional.read(),
      storageStatus: 'loading',
      isWriteFailing: false,
      hasDamagedRecords: false,
      isAlertRefused: false,
      isAlarmRefused: false,
    };
  }

  get trip() {
    return this.state.running?.trip ?? null;
  }

  now() {
    return this.phone.clock.now();
  }

  dispatch(event: PlannerEvent) {
    this.caughtUpAt = this.now();
    this.state = advance(this.state, event, this.caughtUpAt);
    this.notify();
  }

  setStatus<Key extends keyof RuntimeStatus>(
    key: Key,
    value: RuntimeStatus[Key],
  ) {
    if (this.status[key] === value) return;
    this.status = { ...this.status, [key]: value };
    this.notify();
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls the listener whenever `select` gives another value. */
  watch(select: () => unknown, listener: () => unknown): Unsubscribe {
    let seen = select();
    return this.subscribe(() => {
      const value = select();
      if (value === seen) return;
      seen = value;
      listener();
    });
  }

  // A listener may dispatch; the next round covers that, so no listener re-enters itself.
  private notify() {
    this.hasChanged = true;
    if (this.isNotifying) return;
    this.isNotifying = true;
    try {
      while (this.hasChanged) {
        this.hasChanged = false;
        for (const listener of this.listeners) listener();
      }
    } finally {
      this.isNotifying = false;
    }
  }
}

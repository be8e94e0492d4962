import type { Phone, Unsubscribe } from '../api/ports';
import type { PlannerEvent } from '../core/events';
import type { Regional } from '../core/model';
import { advance } from '../core/planner';
import { EMPTY_RECORDS, type PlannerState, withRecords } from '../core/state';

export type StorageStatus =
  'loading' | 'ready' | 'unreadable' | 'fromNewerVersion';

/** What the runtime has found out about the phone, beside the planner's state. */
export interface RuntimeStatus {
  regional: Regional;
  storageStatus: StorageStatus;
  isWriteFailing: boolean;
  hasDamagedRecords: boolean;
  isAlertRefused: boolean;
}

/** Holds the one state, applies events to it in order, and tells its listeners. */
export class RuntimeStore {
  state: PlannerState;
  status: RuntimeStatus;
  /** The instant that the state has caught up to. */
  caughtUpAt = 0;
  private readonly listeners = new Set<() => void>();
  private isTelling = false;
  private hasNews = false;

  constructor(readonly phone: Phone) {
    const isForeground = phone.lifecycle.isForeground();
    this.state = withRecords(
      { isForeground, permissionStatus: null },
      EMPTY_RECORDS,
    );
    this.status = {
      regional: phone.regional.read(),
      storageStatus: 'loading',
      isWriteFailing: false,
      hasDamagedRecords: false,
      isAlertRefused: false,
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
    this.tell();
  }

  report<Key extends keyof RuntimeStatus>(key: Key, value: RuntimeStatus[Key]) {
    if (this.status[key] === value) return;
    this.status = { ...this.status, [key]: value };
    this.tell();
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `react` whenever `select` gives another value. */
  follow(select: () => unknown, react: () => unknown) {
    let seen = select();
    this.subscribe(() => {
      const value = select();
      if (value === seen) return;
      seen = value;
      react();
    });
  }

  // A listener may dispatch; the next round covers that, so no listener re-enters itself.
  private tell() {
    this.hasNews = true;
    if (this.isTelling) return;
    this.isTelling = true;
    try {
      while (this.hasNews) {
        this.hasNews = false;
        for (const listener of this.listeners) listener();
      }
    } finally {
      this.isTelling = false;
    }
  }
}

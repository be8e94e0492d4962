import { recordsOf } from '../../core/state';
import { SECOND } from '../../core/time/units';
import type { RuntimeStore } from '../runtimeStore';
import { createReconciler, type Guard } from '../reconciler';
import { encodeRecord } from '../storage/format';
import {
  keyOf,
  type Loaded,
  RECORD_NAMES,
  type RecordName,
} from '../storage/load';
import { waitAtMost } from '../timeout';

const STORAGE_HEAD_START = SECOND;

const damagedKeyOf = (name: RecordName) => `${keyOf(name)}.damaged`;

/** Writes each record when it changes, and no other. */
export function syncRecords(store: RuntimeStore, { records, damaged }: Loaded) {
  const { storage, clock } = store.phone;
  const written = new Map<RecordName, unknown>(
    RECORD_NAMES.map(name => [name, records[name]]),
  );
  /** A write that was given up may yet land on top of a later one. */
  const givenUp = new Set<RecordName>();
  let shouldEraseCopies = false;
  let storedTripId = records.trip?.id;

  async function writeChanges(guard: Guard) {
    const wanted = recordsOf(store.state);
    for (const name of RECORD_NAMES) {
      if (wanted[name] === written.get(name)) continue;
      const damagedText = damaged.get(name);
      if (damagedText !== undefined) {
        await guard(storage.setItem(damagedKeyOf(name), damagedText));
        damaged.delete(name);
      }
      try {
        await guard(storage.setItem(keyOf(name), encodeRecord(wanted[name])));
      } catch (error) {
        givenUp.add(name);
        throw error;
      }
      written.set(name, wanted[name]);
    }
    storedTripId = wanted.trip?.id;
    if (shouldEraseCopies) {
      await guard(
        Promise.all(
          RECORD_NAMES.map(name => storage.removeItem(damagedKeyOf(name))),
        ),
      );
      shouldEraseCopies = false;
    }
  }

  const reconciler = createReconciler(store, {
    async reconcile(guard) {
      try {
        await writeChanges(guard);
        store.setStatus('isWriteFailing', false);
      } catch (error) {
        store.setStatus('isWriteFailing', true);
        throw error;
      }
    },
    forget() {
      givenUp.forEach(name => written.delete(name));
    },
  });

  /** Overwrites the damaged records with what could be read of them. */
  function replaceDamaged() {
    for (const name of damaged.keys()) written.delete(name);
    store.setStatus('hasDamagedRecords', false);
    void reconciler.run();
  }

  store.watch(() => store.trip, reconciler.run);
  store.watch(() => store.state.history, reconciler.run);
  store.watch(() => store.state.alerts, reconciler.run);
  store.watch(() => store.state.settings, reconciler.run);
  void reconciler.run();

  return {
    run: reconciler.run,
    /** Alerts wait for this, or a kill could leave them with no trip. Slow storage must not hold them up. */
    async afterTripIsStored() {
      if (store.trip?.id !== storedTripId)
        await waitAtMost(clock, STORAGE_HEAD_START, reconciler.run());
    },
    replaceDamaged,
    eraseDamagedCopies() {
      shouldEraseCopies = true;
      replaceDamaged();
    },
  };
}

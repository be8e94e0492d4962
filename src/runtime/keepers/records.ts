import { recordsOf } from '../../core/state';
import type { Hub } from '../hub';
import { createLane, type Guard } from '../lane';
import { encodeRecord } from '../storage/format';
import {
  keyOf,
  type Loaded,
  RECORD_NAMES,
  type RecordName,
} from '../storage/load';

const asideKeyOf = (name: RecordName) => `${keyOf(name)}.damaged`;

/** Writes each record when it changes, and no other. */
export function keepRecords(hub: Hub, { records, damaged }: Loaded) {
  const { storage, clock } = hub.phone;
  const written = new Map<RecordName, unknown>(
    RECORD_NAMES.map(name => [name, records[name]]),
  );
  /** A write that was given up may yet land on top of a later one. */
  const givenUp = new Set<RecordName>();
  let shouldEraseCopies = false;

  async function writeChanges(guard: Guard) {
    const wanted = recordsOf(hub.state);
    for (const name of RECORD_NAMES) {
      if (wanted[name] === written.get(name)) continue;
      const damagedText = damaged.get(name);
      if (damagedText !== undefined) {
        await guard(storage.setItem(asideKeyOf(name), damagedText));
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
    if (shouldEraseCopies) {
      await guard(
        Promise.all(
          RECORD_NAMES.map(name => storage.removeItem(asideKeyOf(name))),
        ),
      );
      shouldEraseCopies = false;
    }
  }

  const lane = createLane(clock, {
    async reconcile(guard) {
      try {
        await writeChanges(guard);
        hub.report('isWriteFailing', false);
      } catch (error) {
        hub.report('isWriteFailing', true);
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
    hub.report('hasDamagedRecords', false);
    void lane.serve();
  }

  hub.follow(() => hub.trip, lane.serve);
  hub.follow(() => hub.state.history, lane.serve);
  hub.follow(() => hub.state.alerts, lane.serve);
  hub.follow(() => hub.state.settings, lane.serve);
  void lane.serve();

  return {
    serve: lane.serve,
    replaceDamaged,
    eraseDamagedCopies() {
      shouldEraseCopies = true;
      replaceDamaged();
    },
  };
}

import type { KeyValueStorage } from '../../api/ports';
import type { Records } from '../../core/state';
import { decodeRecord } from './format';

export type RecordName = keyof Records;

/** In the order of writing: history first, so that an ended trip is never in neither. */
export const RECORD_NAMES: readonly RecordName[] = [
  'history',
  'trip',
  'alerts',
  'settings',
];

export const keyOf = (name: RecordName) => `leaveTime.${name}`;

export interface Loaded {
  records: Records;
  /** The text of each record that could not be read whole. */
  damaged: Map<RecordName, string>;
  isFromNewerVersion: boolean;
}

/** Rejects if any read fails: a failed read is not an empty store. */
export async function loadRecords(storage: KeyValueStorage): Promise<Loaded> {
  const damaged = new Map<RecordName, string>();
  let isFromNewerVersion = false;

  async function load<Name extends RecordName>(name: Name) {
    const text = await storage.getItem(keyOf(name));
    const { value, health } = decodeRecord(name, text);
    if (health === 'damaged') damaged.set(name, text ?? '');
    if (health === 'fromNewerVersion') isFromNewerVersion = true;
    return value;
  }

  const [trip, history, alerts, settings] = await Promise.all([
    load('trip'),
    load('history'),
    load('alerts'),
    load('settings'),
  ]);
  return {
    records: { trip, history, alerts, settings },
    damaged,
    isFromNewerVersion,
  };
}

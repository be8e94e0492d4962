import * as v from 'valibot';
import { EMPTY_RECORDS, type Records } from '../../core/state';
import { FORMAT_VERSION, migrate } from './migrations';
import {
  endedTripSchema,
  runningTripSchema,
  scheduledAlertSchema,
  settingsSchema,
} from './schemas';

export interface Decoded<T> {
  value: T;
  health: 'whole' | 'damaged' | 'fromNewerVersion';
}

type Reader<T> = (data: unknown) => Decoded<T> | null;

const one =
  <T>(schema: v.GenericSchema<unknown, T>): Reader<T> =>
  data => {
    const result = v.safeParse(schema, data);
    return result.success ? { value: result.output, health: 'whole' } : null;
  };

/** A damaged entry costs that entry only. */
const many =
  <T>(schema: v.GenericSchema<unknown, T>): Reader<T[]> =>
  data => {
    if (!Array.isArray(data)) return null;
    const value = data.flatMap(entry => one(schema)(entry)?.value ?? []);
    return {
      value,
      health: value.length === data.length ? 'whole' : 'damaged',
    };
  };

const readers: { [Name in keyof Records]: Reader<Records[Name]> } = {
  trip: one(v.nullable(runningTripSchema)),
  history: many(endedTripSchema),
  alerts: many(scheduledAlertSchema),
  settings: one(settingsSchema),
};

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

export function decodeRecord<Name extends keyof Records>(
  name: Name,
  text: string | null,
): Decoded<Records[Name]> {
  const empty = EMPTY_RECORDS[name];
  if (text === null) return { value: empty, health: 'whole' };
  const stored = v.safeParse(envelope, text);
  if (stored.success && stored.output.version > FORMAT_VERSION) {
    return { value: empty, health: 'fromNewerVersion' };
  }
  const decoded = stored.success
    ? readers[name](migrate(name, stored.output))
    : null;
  return decoded ?? { value: empty, health: 'damaged' };
}

function withIsoInstants(entry: object) {
  const stored: Record<string, unknown> = { ...entry };
  for (const key in stored) {
    const value = stored[key];
    if (
      typeof value === 'number' &&
      (key === 'deadline' || key.endsWith('At'))
    ) {
      stored[key] = new Date(value).toISOString();
    }
  }
  return stored;
}

export function encodeRecord(record: Records[keyof Records]): string {
  const data = Array.isArray(record)
    ? record.map(withIsoInstants)
    : record && withIsoInstants(record);
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

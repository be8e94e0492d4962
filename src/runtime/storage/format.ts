import * as v from 'valibot';
import {
  ALERT_KINDS,
  DRIVE_SOURCES,
  ENDINGS,
  MAPS_APPS,
  RUNNING_STATES,
  CREATED_VIA,
} from '../../core/model';
import { EMPTY_RECORDS, type Records } from '../../core/state';
import { areMinutesValid, type MinutesField } from '../../core/validation';

const FORMAT_VERSION = 1;

const instant = v.pipe(v.string(), v.transform(Date.parse), v.finite());
const optionalInstant = v.nullable(instant);
const degrees = (max: number) =>
  v.pipe(v.number(), v.minValue(-max), v.maxValue(max));
const minutes = (field: MinutesField) =>
  v.pipe(
    v.number(),
    v.check(value => areMinutesValid(field, value)),
  );

const tripBasics = {
  id: v.string(),
  destinationName: v.string(),
  destinationAddress: v.string(),
  destLat: degrees(90),
  destLng: degrees(180),
  deadline: instant,
  bufferMin: minutes('bufferMin'),
  warningMin: minutes('warningMin'),
  driveSec: v.pipe(v.number(), v.integer(), v.minValue(0)),
  trafficComputedAt: optionalInstant,
  leaveAt: instant,
  readyAt: instant,
  etaAt: optionalInstant,
  createdVia: v.picklist(CREATED_VIA),
};

const runningTrip = v.object({
  ...tripBasics,
  state: v.picklist(RUNNING_STATES),
  originLat: degrees(90),
  originLng: degrees(180),
  driveSource: v.picklist(DRIVE_SOURCES),
  readyAlertAt: optionalInstant,
  leaveAlertAt: optionalInstant,
  savedAt: instant,
  savedLeaveAt: instant,
  departedAt: optionalInstant,
  hasBeenAway: v.boolean(),
  activityStartedAt: optionalInstant,
  isActivityDismissed: v.boolean(),
});

const endedTrip = v.object({
  ...tripBasics,
  state: v.picklist(ENDINGS),
  endedAt: instant,
  outcomeMinutesEarly: v.nullable(v.pipe(v.number(), v.integer())),
});

const scheduledAlert = v.object({
  id: v.string(),
  tripId: v.string(),
  kind: v.picklist(ALERT_KINDS),
  fireAt: instant,
  systemRequestId: v.string(),
});

const settings = v.object({
  defaultWarningMin: minutes('warningMin'),
  defaultBufferMin: minutes('bufferMin'),
  preferredMapsApp: v.nullable(v.picklist(MAPS_APPS)),
  alwaysUsePreferred: v.boolean(),
});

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
  trip: one(v.nullable(runningTrip)),
  history: many(endedTrip),
  alerts: many(scheduledAlert),
  settings: one(settings),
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
  const decoded = stored.success ? readers[name](stored.output.data) : null;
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

import type { Records } from '../../core/state';
import { MINUTE } from '../../core/time/units';

type Entry = Record<string, unknown>;
type Migration = Record<keyof Records, (entry: Entry) => Entry>;

const minuteOf = (iso: unknown) => Math.floor(Date.parse(String(iso)) / MINUTE);

const fromFormat1: Migration = {
  trip: ({ savedLeaveAt, ...trip }) => ({
    ...trip,
    hasAlarm: false,
    originName: null,
    estimatedFrom: null,
    repeatedAlerts: [],
    reminderAt: null,
    leaveShiftMin: minuteOf(trip.leaveAt) - minuteOf(savedLeaveAt),
    // The next fixes tell these two.
    proximity: 'away',
    hasBeenFar: false,
    isNoticed: false,
  }),
  history: trip => ({ ...trip, hasAlarm: false }),
  alerts: ({ systemRequestId, ...alert }) => ({
    ...alert,
    id: systemRequestId,
  }),
  settings: settings => ({
    ...settings,
    defaultHasAlarm: false,
    hasAskedForAlways: false,
  }),
};

/** The first leads from format 1 to format 2, and so on. */
const MIGRATIONS = [fromFormat1];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Anything that is not an entry passes through, for the schema to refuse. */
export function migrate(
  name: keyof Records,
  { version, data }: { version: number; data?: unknown },
): unknown {
  const steps = MIGRATIONS.slice(version - 1);
  const upgrade = (entry: unknown) =>
    entry && typeof entry === 'object'
      ? steps.reduce((older, step) => step[name](older), entry as Entry)
      : entry;
  return Array.isArray(data) ? data.map(upgrade) : upgrade(data);
}

import { type AlarmAdvice, alarmAdvice } from './alarmAdvice';
import { type LeaveTimes, leaveTimes, suggestedBuffer } from './leaveTime';
import type { Drive, PermissionStatus } from './model';
import {
  driveToSave,
  type Quote,
  type QuoteStatus,
  quoteStatus,
} from './quote';
import type { RecalculationFailure } from './traffic';
import { type TripDraft, validateDraft } from './validation';

export interface PreviewTimes extends LeaveTimes {
  kind: 'ready';
  drive: Drive;
  status: QuoteStatus;
  suggestedBufferMin: number | null;
  alarmAdvice: AlarmAdvice | null;
}

type Missing = 'destination' | 'validFields' | 'permission' | 'origin' | 'maps';

/** What the form can say about the trip before it is saved. */
export type TripPreview =
  | { kind: 'waiting'; for: Missing }
  | { kind: 'failed'; failure: RecalculationFailure | null }
  /** An edit stays on the way, so there is no leave time to promise. */
  | { kind: 'onTheWay' }
  | PreviewTimes;

interface PreviewContext {
  permissionStatus: PermissionStatus | null;
  timeZone: string;
  now: number;
}

const waitingFor = (missing: Missing): TripPreview => ({
  kind: 'waiting',
  for: missing,
});

/** The quote is undefined until it comes, and null if there was no origin to ask from. */
export function tripPreview(
  draft: TripDraft & { hasAlarm: boolean },
  quote: Quote | null | undefined,
  { permissionStatus, timeZone, now }: PreviewContext,
): TripPreview {
  const { destination, deadline, pickedOrigin } = draft;
  if (!destination) return waitingFor('destination');
  if (!pickedOrigin && permissionStatus?.location === 'notAsked')
    return waitingFor('permission');
  if (pickedOrigin === null || quote === null) return waitingFor('origin');
  if (deadline === null || Object.keys(validateDraft(draft, now)).length > 0)
    return waitingFor('validFields');
  if (!quote) return waitingFor('maps');
  if (quote.question.isOnTheWay) return { kind: 'onTheWay' };

  const drive = driveToSave(quote, draft.manualDriveMin);
  if (!drive) return { kind: 'failed', failure: quote.failure };
  const plan = { ...draft, destination, deadline, drive };
  const times = leaveTimes(plan, drive.driveSec);
  return {
    kind: 'ready',
    ...times,
    drive,
    status:
      drive.driveSource === 'manual'
        ? 'current'
        : quoteStatus(quote, plan, now),
    suggestedBufferMin: suggestedBuffer(drive.driveSec, plan.bufferMin),
    alarmAdvice: alarmAdvice(
      { ...plan, ...times },
      permissionStatus?.alarms ?? 'unavailable',
      timeZone,
      now,
    ),
  };
}

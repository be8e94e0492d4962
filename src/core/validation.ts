import type { Origin } from './drive';
import { isOnEarth } from './geo';
import type { FoundPlace } from './model';
import { FURTHEST_DEADLINE, MINUTE_LIMITS } from './thresholds';

export type MinutesField = keyof typeof MINUTE_LIMITS;

export interface TripDraft {
  destination: FoundPlace | null;
  /** Left out to start from the phone's position; null while one is still to be chosen. */
  pickedOrigin?: Origin | null;
  /** Null when a paste gave no time. */
  deadline: number | null;
  bufferMin: number;
  warningMin: number;
  /** Used only if Maps gives no drive time. */
  manualDriveMin?: number;
}

export type DeadlineError = 'missing' | 'past' | 'tooFar';

export type DraftErrors = Partial<
  {
    destination: 'missing';
    pickedOrigin: 'missing';
    deadline: DeadlineError;
  } & Record<MinutesField, 'outOfRange'>
>;

/** The number pad types the phone's own digits. In each of these scripts the last hex digit is the value. */
const withLatinDigits = (text: string) =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );

/** NaN for anything but a whole number, with or without its unit. */
export function parseMinutes(text: string): number {
  const digits = /^(\d{1,9})(?:[.,]0)?\s*(?:m|mins?|minutes?)?\.?$/i.exec(
    withLatinDigits(text.trim()),
  );
  return digits ? Number(digits[1]) : NaN;
}

export function areMinutesValid(field: MinutesField, minutes: number): boolean {
  const { min, max } = MINUTE_LIMITS[field];
  return Number.isInteger(minutes) && minutes >= min && minutes <= max;
}

export function validateDeadline(
  deadline: number | null,
  now: number,
): DeadlineError | null {
  if (deadline === null || Number.isNaN(deadline)) return 'missing';
  if (deadline <= now) return 'past';
  return deadline - now > FURTHEST_DEADLINE ? 'tooFar' : null;
}

export function validateDraft(draft: TripDraft, now: number): DraftErrors {
  const errors: DraftErrors = {};
  if (!draft.destination || !isOnEarth(draft.destination))
    errors.destination = 'missing';
  if (draft.pickedOrigin === null) errors.pickedOrigin = 'missing';
  const deadline = validateDeadline(draft.deadline, now);
  if (deadline) errors.deadline = deadline;
  for (const field of Object.keys(MINUTE_LIMITS) as MinutesField[]) {
    const minutes = draft[field];
    if (minutes !== undefined && !areMinutesValid(field, minutes))
      errors[field] = 'outOfRange';
  }
  return errors;
}

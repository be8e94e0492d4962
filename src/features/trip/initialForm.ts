import { driveOrigin } from '../../core/drive';
import { driveMinutes } from '../../core/leaveTime';
import type { CreatedVia, FoundPlace, RunningTrip } from '../../core/model';
import { nextHalfHour, repeatDeadline } from '../../core/time/deadlines';
import { destinationOf } from '../../core/trip';
import type { Snapshot } from '../../runtime';
import type { RouteParams } from '../routes';

export interface FormValues {
  deadline: number | null;
  buffer: string;
  warning: string;
  hasAlarm: boolean;
  /** Minutes belong to the place that they were typed for. */
  manualDrive: { text: string; to: FoundPlace | null } | null;
  /** While this is the destination, the trip is a return trip. */
  spot: FoundPlace | null;
  createdVia: CreatedVia;
}

/** An origin that the phone's position will not replace has to show. */
function shownOrigin(trip: RunningTrip, isLocationDenied: boolean) {
  const name =
    trip.originName ?? (isLocationDenied ? 'Last known position' : null);
  return name === null ? null : { ...driveOrigin(trip), name, address: '' };
}

/** What the form opens with: the edited trip, the repeated one, or the defaults. */
export function initialForm(
  { editsTripId, repeatsTripId }: RouteParams['TripForm'],
  { trip, history, settings, regional, permissionStatus }: Snapshot,
  now: number,
) {
  const edited = trip?.id === editsTripId ? trip : null;
  const repeated = history.find(({ id }) => id === repeatsTripId);
  const source = edited ?? repeated;
  const destination = source ? destinationOf(source) : null;
  const origin =
    edited && shownOrigin(edited, permissionStatus?.location === 'denied');
  const suggested = repeated
    ? repeatDeadline(repeated, now, regional.timeZone)
    : nextHalfHour(now, regional.timeZone);
  const values: FormValues = {
    deadline: edited?.deadline ?? suggested,
    buffer: String(source?.bufferMin ?? settings.defaultBufferMin),
    warning: String(source?.warningMin ?? settings.defaultWarningMin),
    hasAlarm: source?.hasAlarm ?? settings.defaultHasAlarm,
    manualDrive:
      edited?.driveSource === 'manual'
        ? { text: String(driveMinutes(edited.driveSec)), to: destination }
        : null,
    spot: edited?.createdVia === 'returnHere' ? destination : null,
    createdVia: repeated ? 'repeat' : 'form',
  };
  return { origin, destination, values };
}

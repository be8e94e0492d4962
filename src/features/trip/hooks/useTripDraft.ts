import { useState } from 'react';
import { useClock } from '../../../components/clock';
import { driveMinutes } from '../../../core/leaveTime';
import type { CreatedVia, FoundPlace } from '../../../core/model';
import { nextHalfHour, nextTimeOfDay } from '../../../core/time/deadlines';
import { wallTimeAt } from '../../../core/time/zone';
import { destinationOf } from '../../../core/trip';
import { parseMinutes } from '../../../core/validation';
import type { Snapshot } from '../../../runtime';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useGetSnapshot, useRuntimeState } from '../../../store';
import type { RouteParams } from '../../routes';
import { usePlaceSearch } from './usePlaceSearch';

type Params = RouteParams['TripForm'];

interface FormValues {
  deadline: number | null;
  buffer: string;
  warning: string;
  /** Minutes belong to the place that they were typed for. */
  manualDrive: { text: string; to: FoundPlace | null } | null;
  createdVia: CreatedVia;
}

function initialValues(
  { editsTripId, repeatsTripId }: Params,
  snapshot: Snapshot,
  now: number,
) {
  const { trip, history, settings, regional } = snapshot;
  const edited = trip?.id === editsTripId ? trip : null;
  const repeated = history.find(({ id }) => id === repeatsTripId);
  const source = edited ?? repeated;
  const destination = source ? destinationOf(source) : null;
  const suggested = repeated
    ? nextTimeOfDay(
        wallTimeAt(repeated.deadline, regional.timeZone),
        now,
        regional.timeZone,
      )
    : nextHalfHour(now, regional.timeZone);
  const values: FormValues = {
    deadline: edited?.deadline ?? suggested,
    buffer: String(source?.bufferMin ?? settings.defaultBufferMin),
    warning: String(source?.warningMin ?? settings.defaultWarningMin),
    manualDrive:
      edited?.driveSource === 'manual'
        ? { text: String(driveMinutes(edited.driveSec)), to: destination }
        : null,
    createdVia: repeated ? 'repeat' : 'form',
  };
  return { destination, values };
}

/** What the user has entered, and the save request that it makes. */
export function useTripDraft(params: Params) {
  const snapshot = useGetSnapshot();
  const { now } = useClock();
  const [initial] = useState(() => initialValues(params, snapshot(), now()));
  const [values, setValues] = useState(initial.values);
  const origin = usePlaceSearch(null, null);
  const destination = usePlaceSearch(initial.destination, origin.input.place);
  // Should the trip end under the form, what was typed starts a new one.
  const isEditing =
    useRuntimeState('trip')?.id === params.editsTripId &&
    params.editsTripId !== undefined;

  const { place } = destination.input;
  const manualText =
    values.manualDrive?.to === place ? values.manualDrive.text : null;
  const change = (changes: Partial<FormValues>) =>
    setValues(before => ({ ...before, ...changes }));

  const request: SaveRequest = {
    destination: place,
    deadline: values.deadline,
    bufferMin: parseMinutes(values.buffer),
    warningMin: parseMinutes(values.warning),
    manualDriveMin: manualText?.trim() ? parseMinutes(manualText) : undefined,
    hasAlarm: false,
    pickedOrigin: origin.input.place ?? undefined,
    createdVia: values.createdVia,
    editsTripId: isEditing ? params.editsTripId : undefined,
  };

  return {
    request,
    origin: origin.input,
    destination: destination.input,
    texts: {
      buffer: values.buffer,
      warning: values.warning,
      manualDrive: manualText,
    },
    isDirty:
      values !== initial.values ||
      place !== initial.destination ||
      destination.input.text !== '',
    change,
    changeManualDrive: (text: string) =>
      change({ manualDrive: { text, to: place } }),
    fillFromPaste(address: string, time: number | null) {
      if (address) destination.resolve(address);
      // The default half hour must not pass for the booking's time.
      const ownChoice =
        values.deadline === initial.values.deadline ? null : values.deadline;
      change({
        deadline: time ?? (values.createdVia === 'paste' ? null : ownChoice),
        createdVia: 'paste',
      });
    },
  };
}

export type TripDraftState = ReturnType<typeof useTripDraft>;

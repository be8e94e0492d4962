import { useState } from 'react';
import { useTimeSource } from '../../../components/ticking';
import { driveMinutes } from '../../../core/leaveTime';
import type { CreatedVia, FoundPlace } from '../../../core/model';
import { nextHalfHour, nextTimeOfDay } from '../../../core/time/deadlines';
import { wallTimeAt } from '../../../core/time/zone';
import { destinationOf } from '../../../core/trip';
import { parseMinutes } from '../../../core/validation';
import type { Snapshot } from '../../../runtime';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useLatestSnapshot, useMirror } from '../../../store';
import type { RouteParams } from '../../routes';
import { usePlaceEntry } from './usePlaceEntry';

type Params = RouteParams['TripForm'];

interface Typed {
  deadline: number | null;
  buffer: string;
  warning: string;
  /** Minutes belong to the place that they were typed for. */
  manualDrive: { text: string; to: FoundPlace | null } | null;
  createdVia: CreatedVia;
}

function openingValues(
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
  const typed: Typed = {
    deadline: edited?.deadline ?? suggested,
    buffer: String(source?.bufferMin ?? settings.defaultBufferMin),
    warning: String(source?.warningMin ?? settings.defaultWarningMin),
    manualDrive:
      edited?.driveSource === 'manual'
        ? { text: String(driveMinutes(edited.driveSec)), to: destination }
        : null,
    createdVia: repeated ? 'repeat' : 'form',
  };
  return { destination, typed };
}

/** What the user has entered, and the save request that it makes. */
export function useTripDraft(params: Params) {
  const snapshot = useLatestSnapshot();
  const { now } = useTimeSource();
  const [opening] = useState(() => openingValues(params, snapshot(), now()));
  const [typed, setTyped] = useState(opening.typed);
  const origin = usePlaceEntry(null, null);
  const destination = usePlaceEntry(opening.destination, origin.entry.place);
  // Should the trip end under the form, what was typed starts a new one.
  const isEditing =
    useMirror('trip')?.id === params.editsTripId &&
    params.editsTripId !== undefined;

  const { place } = destination.entry;
  const manualText =
    typed.manualDrive?.to === place ? typed.manualDrive.text : null;
  const change = (changes: Partial<Typed>) =>
    setTyped(before => ({ ...before, ...changes }));

  const request: SaveRequest = {
    destination: place,
    deadline: typed.deadline,
    bufferMin: parseMinutes(typed.buffer),
    warningMin: parseMinutes(typed.warning),
    manualDriveMin: manualText?.trim() ? parseMinutes(manualText) : undefined,
    pickedOrigin: origin.entry.place ?? undefined,
    createdVia: typed.createdVia,
    editsTripId: isEditing ? params.editsTripId : undefined,
  };

  return {
    request,
    origin: origin.entry,
    destination: destination.entry,
    texts: {
      buffer: typed.buffer,
      warning: typed.warning,
      manualDrive: manualText,
    },
    isChanged:
      typed !== opening.typed ||
      place !== opening.destination ||
      destination.entry.text !== '',
    change,
    changeManualDrive: (text: string) =>
      change({ manualDrive: { text, to: place } }),
    fillFromPaste(address: string, time: number | null) {
      if (address) destination.resolve(address);
      // The default half hour must not pass for the booking's time.
      const ownChoice =
        typed.deadline === opening.typed.deadline ? null : typed.deadline;
      change({
        deadline: time ?? (typed.createdVia === 'paste' ? null : ownChoice),
        createdVia: 'paste',
      });
    },
  };
}

export type DraftInHand = ReturnType<typeof useTripDraft>;

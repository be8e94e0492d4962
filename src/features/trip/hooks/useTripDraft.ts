import { useEffect, useState } from 'react';
import { useClock } from '../../../components/clock';
import { parseMinutes } from '../../../core/validation';
import type { SaveRequest } from '../../../runtime/commands/save';
import { useCommands, useGetSnapshot, useRuntimeState } from '../../../store';
import type { RouteParams } from '../../routes';
import { type FormValues, initialForm } from '../initialForm';
import { useAlarmSwitch } from '../../shared/useAlarmSwitch';
import { usePlaceSearch } from './usePlaceSearch';
import { usePositionReturn } from './usePositionReturn';
import { useQuote } from './useQuote';

/** What the user has entered, and the one request that both the preview and Save take from it. */
export function useTripDraft(params: RouteParams['TripForm']) {
  const commands = useCommands();
  const snapshot = useGetSnapshot();
  const { now } = useClock();
  const { location, alarms } = useRuntimeState('permissionStatus') ?? {};
  const runningTripId = useRuntimeState('trip')?.id;

  const [initial] = useState(() => initialForm(params, snapshot(), now()));
  const [values, setValues] = useState(initial.values);
  const change = (changes: Partial<FormValues>) =>
    setValues(before => ({ ...before, ...changes }));
  const origin = usePlaceSearch(initial.origin);
  const destination = usePlaceSearch(initial.destination, {
    near: origin.place,
    onSpotFound(spot) {
      change({ spot });
      origin.clear();
    },
  });
  const alarm = useAlarmSwitch(values.hasAlarm, hasAlarm =>
    change({ hasAlarm }),
  );

  // Started now, so that the position is there by the first search.
  useEffect(() => void commands.locate(), [commands, location]);
  // A trip follows the phone whenever it can, so a picked origin would not hold.
  usePositionReturn(!origin.isEmpty, origin.clear);

  const picksOrigin = location === 'denied' || !origin.isEmpty;
  const plan: SaveRequest = {
    destination: destination.place,
    pickedOrigin: picksOrigin ? origin.place : undefined,
    deadline: values.deadline,
    bufferMin: parseMinutes(values.buffer),
    warningMin: parseMinutes(values.warning),
    hasAlarm: values.hasAlarm && alarms !== 'unavailable',
    createdVia:
      values.spot && values.spot === destination.place
        ? 'returnHere'
        : values.createdVia,
    // Should the trip end under the form, what was typed starts a new one.
    editsTripId:
      params.editsTripId === runningTripId ? runningTripId : undefined,
  };
  const quote = useQuote(plan);
  // Once Maps answers, the minutes count for nothing, so their field goes.
  const manualDrive =
    values.manualDrive?.to === destination.place && !quote?.drive
      ? values.manualDrive.text
      : null;
  const request: SaveRequest = {
    ...plan,
    shownQuote: quote,
    manualDriveMin: manualDrive?.trim() ? parseMinutes(manualDrive) : undefined,
  };

  return {
    request,
    origin,
    destination,
    alarm,
    texts: { buffer: values.buffer, warning: values.warning, manualDrive },
    isDirty:
      values !== initial.values ||
      (origin.isDirty && !origin.isEmpty) ||
      destination.isDirty,
    change,
    fillFromPaste(address: string, deadline: number | null) {
      destination.replaceWith(address);
      change({ deadline, createdVia: 'paste' });
    },
  };
}

export type TripDraftState = ReturnType<typeof useTripDraft>;

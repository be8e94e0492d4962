import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useClock } from '../../../components/clock';
import type { PermissionStep } from '../../../core/model';
import { nextPermissionStep } from '../../../core/permissions';
import { validateDraft } from '../../../core/validation';
import type { Unavailable } from '../../../runtime/commands';
import type { SaveRequest, SaveResult } from '../../../runtime/commands/save';
import { useCommands, useGetSnapshot } from '../../../store';
import { useSingleFlight } from './useSingleFlight';

export type SaveOutcome =
  SaveResult | Unavailable | { kind: 'needsPermission'; step: PermissionStep };

/** These open a page or a sheet, which VoiceOver reads by itself. */
const QUESTIONS: SaveOutcome['kind'][] = ['needsPermission', 'wouldReplace'];

/** Save checks the fields, then asks for what was never asked, then saves. */
export function useSaveTrip(request: SaveRequest) {
  const commands = useCommands();
  const snapshot = useGetSnapshot();
  const { now } = useClock();
  const { isBusy, run } = useSingleFlight();
  const asked = useRef<PermissionStep[]>([]);
  // Agreed once, it holds if the save has to be tried again.
  const replacesTripId = useRef<string>(undefined);
  const [last, setLast] = useState<{
    outcome: SaveOutcome;
    request: SaveRequest;
    count: number;
  }>();

  async function attempt(): Promise<SaveOutcome> {
    const errors = validateDraft(request, now());
    if (Object.keys(errors).length > 0) return { kind: 'invalid', errors };
    const { permissionStatus, settings } = snapshot();
    const step =
      permissionStatus &&
      nextPermissionStep(
        permissionStatus,
        { ...settings, hasAlarm: request.hasAlarm },
        asked.current,
      );
    return step
      ? { kind: 'needsPermission', step }
      : commands.saveTrip({
          ...request,
          replacesTripId: replacesTripId.current,
        });
  }

  async function save() {
    Keyboard.dismiss();
    const outcome = await attempt();
    if (outcome.kind !== 'saved' && !QUESTIONS.includes(outcome.kind)) {
      AccessibilityInfo.announceForAccessibility('Not saved. Check the form.');
    }
    setLast(before => ({ outcome, request, count: (before?.count ?? 0) + 1 }));
  }

  const dismiss = () => setLast(undefined);

  return {
    isBusy,
    last,
    dismiss,
    save: () => run(save),
    replace(tripId: string) {
      replacesTripId.current = tripId;
      dismiss();
      return run(save);
    },
    requestThenSave: (step: PermissionStep) =>
      run(async () => {
        await commands.requestPermission(step);
        asked.current.push(step);
        await save();
      }),
  };
}

export type LastSave = ReturnType<typeof useSaveTrip>['last'];

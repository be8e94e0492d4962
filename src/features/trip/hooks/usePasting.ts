import { useState } from 'react';
import { useTimeSource } from '../../../components/ticking';
import {
  MAX_PASTE_LENGTH,
  parseConfirmation,
  type PasteResult,
} from '../../../core/paste';
import { useCommands, useMirror } from '../../../store';
import { useOneAtATime } from './useOneAtATime';

export const PASTE_PROBLEMS = {
  empty: 'There is no text on the clipboard. Copy the confirmation first.',
  refused: "iOS didn't allow the paste. Try again and tap Allow Paste.",
  tooLong: `That text is over ${MAX_PASTE_LENGTH / 1000},000 characters. Copy just the confirmation.`,
};

export function usePasting() {
  const commands = useCommands();
  const regional = useMirror('regional');
  const { now } = useTimeSource();
  const { isBusy, alone } = useOneAtATime();
  const [outcome, setOutcome] = useState<{
    pasted?: PasteResult;
    problem?: string;
  }>({});

  /** With no street address, the line that names a place counts if Maps knows it. */
  async function withFallback(pasted: PasteResult): Promise<PasteResult> {
    if (!pasted.searchLine) return pasted;
    const search = await commands.searchPlaces(pasted.searchLine);
    const isUnknown = search.kind === 'found' && search.places.length === 0;
    return isUnknown ? pasted : { ...pasted, address: pasted.searchLine };
  }

  async function paste() {
    const clipboard = await commands.readClipboard();
    if (clipboard.kind !== 'text')
      return setOutcome({ problem: PASTE_PROBLEMS[clipboard.kind] });
    const pasted = parseConfirmation(clipboard.text, {
      ...regional,
      now: now(),
    });
    setOutcome(
      pasted.isTooLong
        ? { problem: PASTE_PROBLEMS.tooLong }
        : { pasted: await withFallback(pasted) },
    );
  }

  return {
    ...outcome,
    isBusy,
    onPaste: () => alone(paste),
    close: () => setOutcome({}),
  };
}

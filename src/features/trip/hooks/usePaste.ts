import { useState } from 'react';
import { useClock } from '../../../components/clock';
import {
  MAX_PASTE_LENGTH,
  parseConfirmation,
  type PasteResult,
} from '../../../core/paste';
import { useCommands, useRuntimeState } from '../../../store';
import { useSingleFlight } from './useSingleFlight';

export const PASTE_ERRORS = {
  empty: 'There is no text on the clipboard. Copy the confirmation first.',
  refused: "iOS didn't allow the paste. Try again and tap Allow Paste.",
  tooLong: `That text is over ${MAX_PASTE_LENGTH / 1000},000 characters. Copy just the confirmation.`,
};

export function usePaste() {
  const commands = useCommands();
  const regional = useRuntimeState('regional');
  const { now } = useClock();
  const { isBusy, run } = useSingleFlight();
  const [outcome, setOutcome] = useState<{
    pasted?: PasteResult;
    error?: string;
  }>({});

  /** With no street address, the line that names a place counts if Maps knows it. */
  async function withFallback(pasted: PasteResult): Promise<PasteResult> {
    if (!pasted.searchLine) return pasted;
    const search = await commands.searchPlaces(pasted.searchLine);
    const isUnknown = search.kind === 'found' && search.places.length === 0;
    return isUnknown ? pasted : { ...pasted, address: pasted.searchLine };
  }

  async function readAndParse() {
    setOutcome({});
    const clipboard = await commands.readClipboard();
    if (clipboard.kind !== 'text')
      return setOutcome({ error: PASTE_ERRORS[clipboard.kind] });
    const pasted = parseConfirmation(clipboard.text, {
      ...regional,
      now: now(),
    });
    setOutcome(
      pasted.isTooLong
        ? { error: PASTE_ERRORS.tooLong }
        : { pasted: await withFallback(pasted) },
    );
  }

  return {
    ...outcome,
    isBusy,
    onPaste: () => run(readAndParse),
    close: () => setOutcome({}),
  };
}

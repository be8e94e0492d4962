import { useRef, useState } from 'react';
import {
  areMinutesValid,
  type MinutesField,
  parseMinutes,
} from '../../../core/validation';
import { useCommands, useRuntimeState } from '../../../store';
import type { MinutesInputState } from '../../shared/MinutesInput';

/**
 * Stores each valid keystroke, since the app may be killed with the keyboard open. Typing 150
 * passes through 1 and 15, so invalid text restores the last number that the user finished.
 */
export function useDefaultMinutes(
  field: MinutesField,
  setting: 'defaultWarningMin' | 'defaultBufferMin',
): MinutesInputState {
  const commands = useCommands();
  const stored = useRuntimeState('settings')[setting];
  const [text, setText] = useState(String(stored));
  const finished = useRef(stored);
  const isDeleting = useRef(false);

  const isValid = (typed: string) =>
    areMinutesValid(field, parseMinutes(typed));
  const minutesFor = (typed: string) =>
    isValid(typed) ? parseMinutes(typed) : finished.current;

  function finishNumber() {
    finished.current = minutesFor(text);
  }

  return {
    text,
    isInvalid: !isValid(text),
    onBlur: finishNumber,
    onChange(typed) {
      // The number pad has no Done key, so starting to delete or replace a number finishes it too.
      if (!typed.startsWith(text) && !isDeleting.current) finishNumber();
      isDeleting.current = text.startsWith(typed);
      setText(typed);
      void commands.changeSettings({ [setting]: minutesFor(typed) });
    },
  };
}

import { useEffect, useRef } from 'react';
import { instantsShowing, wallTimeAt } from '../../../core/time/zone';
import { twoDigits } from '../../../core/time/wording';
import { heights, space, textStyle } from '../../../theme';
import type { DeadlinePickerProps } from './DeadlinePicker';

const { fontFamily, fontSize } = textStyle('bodyLarge');
const inputStyle = {
  fontFamily,
  fontSize,
  minHeight: heights.touchTarget,
  minWidth: 0,
  marginBottom: space.sm,
};

/** The native picker draws nothing in a browser. */
export function DeadlinePicker({
  value,
  timeZone,
  onChange,
}: DeadlinePickerProps) {
  const shown = wallTimeAt(value, timeZone);
  const date = [shown.year, shown.month, shown.day].map(twoDigits).join('-');
  const text = `${date}T${twoDigits(shown.hour)}:${twoDigits(shown.minute)}`;
  const input = useRef<HTMLInputElement>(null);

  // Not a controlled input, which would undo a date that is half typed.
  useEffect(() => {
    if (input.current && input.current !== document.activeElement)
      input.current.value = text;
  }, [text]);

  function change(typed: string) {
    const [year, month, day, hour = 0, minute = 0] = typed
      .split(/\D/)
      .map(Number);
    if (!year || !month || !day) return;
    const [instant] = instantsShowing(
      { year, month, day, hour, minute },
      timeZone,
    );
    if (instant !== undefined) onChange(instant);
  }

  return (
    <input
      ref={input}
      type="datetime-local"
      aria-label="Date and time"
      style={inputStyle}
      defaultValue={text}
      onChange={event => change(event.target.value)}
    />
  );
}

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

  function change(text: string) {
    const [year, month, day, hour = 0, minute = 0] = text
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
      type="datetime-local"
      aria-label="Date and time"
      style={inputStyle}
      defaultValue={`${date}T${twoDigits(shown.hour)}:${twoDigits(shown.minute)}`}
      onChange={event => change(event.target.value)}
    />
  );
}

import { instantsShowing, wallTimeAt } from '../../../core/time/zone';
import { twoDigits } from '../../../core/time/wording';
import { gap, heights, typeStyle } from '../../../theme';
import type { DeadlineWheelProps } from './DeadlineWheel';

const { fontFamily, fontSize } = typeStyle('prompt');
const inputStyle = {
  fontFamily,
  fontSize,
  minHeight: heights.target,
  minWidth: 0,
  marginBottom: gap.tight,
};

/** The native picker draws nothing in a browser. */
export function DeadlineWheel({
  value,
  timeZone,
  onChange,
}: DeadlineWheelProps) {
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

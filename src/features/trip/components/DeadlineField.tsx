import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTicking, useTimeSource } from '../../../components/ticking';
import { FieldFrame, Glyph, Tappable, Words } from '../../../components/ui';
import type { Regional } from '../../../core/model';
import { FURTHEST_DEADLINE } from '../../../core/thresholds';
import { nextHalfHour } from '../../../core/time/deadlines';
import { DAY } from '../../../core/time/units';
import { clockText, dayText } from '../../../core/time/wording';
import type { DeadlineError } from '../../../core/validation';
import { gap, hue } from '../../../theme';
import { DeadlineWheel } from './DeadlineWheel';

const FAULT_TEXTS: Record<DeadlineError, string> = {
  missing: 'Choose when you must arrive',
  past: 'The deadline must be later than now',
  tooFar: `The deadline must be within ${FURTHEST_DEADLINE / DAY} days`,
};

export interface DeadlineEntry {
  value: number | null;
  fault?: DeadlineError;
  onChange(deadline: number): void;
}

export function DeadlineField({
  entry,
  regional,
}: {
  entry: DeadlineEntry;
  regional: Regional;
}) {
  const { value, fault, onChange } = entry;
  const { now } = useTimeSource();
  const [isOpen, setOpen] = useState(false);
  const day = useTicking(instant =>
    value === null ? null : dayText(value, instant, regional),
  );
  const text =
    value === null ? 'Choose a time' : `${clockText(value, regional)} ${day}`;

  function toggle() {
    Keyboard.dismiss();
    if (value === null) onChange(nextHalfHour(now(), regional.timeZone));
    setOpen(!isOpen);
  }

  return (
    <FieldFrame
      label="Arrive by"
      error={fault && FAULT_TEXTS[fault]}
      isActive={isOpen}
    >
      <Tappable
        label={`Arrive by, ${text}`}
        aria-expanded={isOpen}
        onPress={toggle}
        style={styles.row}
      >
        <Words
          as={value === null ? 'prompt' : 'value'}
          color={value === null ? hue.softInk : hue.ink}
          style={styles.text}
        >
          {text}
        </Words>
        <Glyph name="calendar" />
      </Tappable>
      {isOpen && value !== null && (
        <DeadlineWheel
          value={value}
          timeZone={regional.timeZone}
          onChange={onChange}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.tight },
  text: { flex: 1 },
});

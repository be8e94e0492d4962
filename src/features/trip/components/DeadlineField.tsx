import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useClock, useClockSelector } from '../../../components/clock';
import {
  AppIcon,
  AppPressable,
  AppText,
  FormField,
} from '../../../components/ui';
import type { Regional } from '../../../core/model';
import { FURTHEST_DEADLINE } from '../../../core/thresholds';
import { nextHalfHour } from '../../../core/time/deadlines';
import { DAY } from '../../../core/time/units';
import { clockText, dayText } from '../../../core/time/wording';
import type { DeadlineError } from '../../../core/validation';
import { appColors, space } from '../../../theme';
import { DeadlinePicker } from './DeadlinePicker';

const ERROR_MESSAGES: Record<DeadlineError, string> = {
  missing: 'Choose when you must arrive',
  past: 'The deadline must be later than now',
  tooFar: `The deadline must be within ${FURTHEST_DEADLINE / DAY} days`,
};

export interface DeadlineInputState {
  value: number | null;
  error?: DeadlineError;
  onChange(deadline: number): void;
}

export function DeadlineField({
  input,
  regional,
}: {
  input: DeadlineInputState;
  regional: Regional;
}) {
  const { value, error, onChange } = input;
  const { now } = useClock();
  const [isOpen, setOpen] = useState(false);
  const day = useClockSelector(instant =>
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
    <FormField
      label="Arrive by"
      error={error && ERROR_MESSAGES[error]}
      isActive={isOpen}
    >
      <AppPressable
        label={`Arrive by, ${text}`}
        aria-expanded={isOpen}
        onPress={toggle}
        style={styles.row}
      >
        <AppText
          variant={value === null ? 'bodyLarge' : 'bodyLargeBold'}
          color={value === null ? appColors.textSecondary : appColors.text}
          style={styles.text}
        >
          {text}
        </AppText>
        <AppIcon name="calendar" />
      </AppPressable>
      {isOpen && value !== null && (
        <DeadlinePicker
          value={value}
          timeZone={regional.timeZone}
          onChange={onChange}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});

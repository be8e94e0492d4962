import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useClockSelector } from '../../../components/clock';
import {
  AppButton,
  AppIcon,
  AppPressable,
  AppText,
  FormField,
  useIsDisabled,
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

export const deadlineText = (
  deadline: number,
  now: number,
  regional: Regional,
) => `${clockText(deadline, regional)} ${dayText(deadline, now, regional)}`;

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
  const [isOpen, setOpen] = useState(false);
  const isDisabled = useIsDisabled();
  const text = useClockSelector(now =>
    value === null ? 'Choose a time' : deadlineText(value, now, regional),
  );
  const wheelValue = useClockSelector(
    now => value ?? nextHalfHour(now, regional.timeZone),
  );
  const wheelText = useClockSelector(now =>
    deadlineText(wheelValue, now, regional),
  );

  function toggle() {
    Keyboard.dismiss();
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
      {isOpen && !isDisabled && (
        <DeadlinePicker
          value={wheelValue}
          timeZone={regional.timeZone}
          onChange={onChange}
        />
      )}
      {/* The wheel reports only a turn, so the time that it opens on needs a button. */}
      {isOpen && value === null && (
        <AppButton
          label={`Set ${wheelText}`}
          variant="secondary"
          onPress={() => {
            onChange(wheelValue);
            setOpen(false);
          }}
          style={styles.set}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  set: { marginBottom: space.sm },
});

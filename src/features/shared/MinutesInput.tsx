import { TextField } from '../../components/ui';
import { MINUTE_LIMITS } from '../../core/thresholds';
import type { MinutesField } from '../../core/validation';

export interface MinutesInputState {
  text: string;
  isInvalid: boolean;
  /** Anything else that is wrong. */
  error?: string;
  onChange(text: string): void;
  onBlur?(): void;
}

const FIELD_ICONS = {
  bufferMin: 'parking',
  warningMin: 'bell',
  manualDriveMin: 'car',
} as const;

interface MinutesInputProps {
  field: MinutesField;
  label: string;
  input: MinutesInputState;
}

export function MinutesInput({ field, label, input }: MinutesInputProps) {
  const { min, max } = MINUTE_LIMITS[field];
  return (
    <TextField
      label={label}
      icon={FIELD_ICONS[field]}
      value={input.text}
      onChangeText={input.onChange}
      onBlur={input.onBlur}
      error={
        input.isInvalid
          ? `Enter whole minutes from ${min} to ${max}`
          : input.error
      }
      placeholder={`${min} to ${max}`}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}

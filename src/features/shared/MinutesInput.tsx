import { TypedField } from '../../components/ui';
import { MINUTE_LIMITS } from '../../core/thresholds';
import type { MinutesField } from '../../core/validation';

export interface MinutesEntry {
  text: string;
  isFaulty: boolean;
  onChange(text: string): void;
}

const FIELD_GLYPHS = {
  bufferMin: 'parking',
  warningMin: 'bell',
  manualDriveMin: 'car',
} as const;

interface MinutesInputProps {
  field: MinutesField;
  label: string;
  entry: MinutesEntry;
}

export function MinutesInput({ field, label, entry }: MinutesInputProps) {
  const { min, max } = MINUTE_LIMITS[field];
  return (
    <TypedField
      label={label}
      glyph={FIELD_GLYPHS[field]}
      value={entry.text}
      onChangeText={entry.onChange}
      error={
        entry.isFaulty ? `Enter whole minutes from ${min} to ${max}` : undefined
      }
      placeholder={`${min} to ${max}`}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}

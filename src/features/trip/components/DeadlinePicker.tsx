import DateTimePicker from '@react-native-community/datetimepicker';
import { startOfMinute } from '../../../core/time/units';

export interface DeadlinePickerProps {
  value: number;
  timeZone: string;
  onChange(deadline: number): void;
}

// No bounds: someone who turns the hour to 6 am before the day to tomorrow would see it snap back.
export function DeadlinePicker({
  value,
  timeZone,
  onChange,
}: DeadlinePickerProps) {
  return (
    <DateTimePicker
      testID="deadline-wheel"
      mode="datetime"
      display="spinner"
      themeVariant="light"
      timeZoneName={timeZone}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(startOfMinute(date.getTime()))}
    />
  );
}

import { View } from 'react-native';
import { OptionRow } from '../../../components/ui';

interface ChoiceListProps<Value> {
  label: string;
  choices: Value[];
  /** What the field was filled with. If that is the only choice, there is no list. */
  filled: Value | null;
  value: Value | null;
  textOf(choice: Value): string;
  onChoose(choice: NoInfer<Value>): void;
}

export function ChoiceList<Value extends string | number>({
  label,
  choices,
  filled,
  value,
  textOf,
  onChoose,
}: ChoiceListProps<Value>) {
  if (choices.every(choice => choice === filled)) return null;
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <OptionRow
          key={choice}
          role="radio"
          label={textOf(choice)}
          isChecked={choice === value}
          onPress={() => onChoose(choice)}
        />
      ))}
    </View>
  );
}

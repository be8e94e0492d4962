import { Keyboard, View } from 'react-native';
import { FormField, TextField } from '../../../components/ui';
import type { FoundPlace } from '../../../core/model';
import type { PlaceChoice } from '../../../core/recentPlaces';
import { PlaceRow } from './PlaceRow';
import { type SearchState, SearchStatus } from './SearchStatus';

const CHOICE_ICONS = {
  kept: 'check',
  recent: 'history',
  found: 'pin',
} as const;

/** Under more rows than this, a small phone's keyboard hides why a search failed. */
const ROWS_ABOVE_KEYBOARD = 2;

export interface PlaceInputState {
  text: string;
  /** Null while the search box shows. */
  place: FoundPlace | null;
  choices: PlaceChoice[];
  /** Null when there is nothing to search for. */
  search: SearchState | null;
  /** The phone's own position, offered while the box is empty. */
  here?: { label: string; onPress(): void };
  error?: string;
  onChangeText(text: string): void;
  onChoose(place: FoundPlace): void;
  onRetry(): void;
}

/** True also while the search box is open over a place chosen before. */
export const hasPlace = ({ place, choices }: PlaceInputState) =>
  place !== null || choices[0]?.source === 'kept';

const closingKeyboard = (action: () => void) => () => {
  Keyboard.dismiss();
  action();
};

/** A search box, until a place is chosen; then that place, whole, so that a wrong one shows. */
export function PlaceField({
  label,
  input,
}: {
  label: string;
  input: PlaceInputState;
}) {
  const { place, text, choices, search, here, error, onChangeText } = input;

  if (place) {
    return (
      <FormField label={label}>
        <PlaceRow
          {...place}
          icon="pin"
          valueOfField={label}
          onPress={() => onChangeText('')}
        />
      </FormField>
    );
  }
  const offersHere = here && !search;
  const status = search && (
    <SearchStatus search={search} onRetry={input.onRetry} />
  );
  const isStatusFirst =
    search?.kind === 'failed' && choices.length > ROWS_ABOVE_KEYBOARD;
  return (
    <>
      <TextField
        label={label}
        icon="search"
        placeholder="Place or address"
        enterKeyHint="search"
        autoFocus={hasPlace(input)}
        value={text}
        error={error}
        onChangeText={onChangeText}
      />
      {isStatusFirst && status}
      {(offersHere || choices.length > 0) && (
        <View>
          {choices.map((choice, index) => (
            <PlaceRow
              key={index}
              {...choice.place}
              icon={CHOICE_ICONS[choice.source]}
              onPress={closingKeyboard(() => input.onChoose(choice.place))}
            />
          ))}
          {offersHere && (
            <PlaceRow
              name={here.label}
              icon="locate"
              onPress={closingKeyboard(here.onPress)}
            />
          )}
        </View>
      )}
      {!isStatusFirst && status}
    </>
  );
}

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
  return (
    <>
      <TextField
        label={label}
        icon="search"
        placeholder="Place or address"
        enterKeyHint="search"
        autoFocus={choices[0]?.source === 'kept'}
        value={text}
        error={error}
        onChangeText={onChangeText}
      />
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
      {search && <SearchStatus search={search} onRetry={input.onRetry} />}
    </>
  );
}

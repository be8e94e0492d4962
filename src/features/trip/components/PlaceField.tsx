import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppPressable,
  AppText,
  Banner,
  FormField,
  TextField,
} from '../../../components/ui';
import type { FoundPlace } from '../../../core/model';
import { LONGEST_SEARCH } from '../../../core/thresholds';
import type { SearchResult } from '../../../runtime/commands/places';
import { appColors, space } from '../../../theme';

const MAX_RESULTS = 8;

export interface PlaceInputState {
  text: string;
  place: FoundPlace | null;
  /** Null when there is nothing to search for. */
  search: SearchResult | { kind: 'searching' } | null;
  error?: string;
  onChangeText(text: string): void;
  onChoose(place: FoundPlace): void;
  onRetry(): void;
}

interface PlaceButtonProps {
  label: string;
  place: FoundPlace;
  isResult?: boolean;
  onPress(): void;
}

function PlaceButton({ label, place, isResult, onPress }: PlaceButtonProps) {
  return (
    <AppPressable
      label={label}
      onPress={onPress}
      style={[styles.place, isResult && styles.result]}
    >
      <View style={styles.names}>
        <AppText
          variant="bodyLargeBold"
          color={isResult ? appColors.primary : appColors.text}
        >
          {place.name}
        </AppText>
        {!!place.address && (
          <AppText color={appColors.textSecondary}>{place.address}</AppText>
        )}
      </View>
      <AppIcon name="pin" />
    </AppPressable>
  );
}

const Status = ({ text }: { text: string }) => (
  <AppText role="status" color={appColors.textSecondary} style={styles.status}>
    {text}
  </AppText>
);

function SearchResults({ search, onChoose, onRetry }: PlaceInputState) {
  if (!search) return null;
  if (search.kind === 'searching') return <Status text="Searching…" />;
  if (search.kind === 'tooLong')
    return (
      <Status text={`Search with ${LONGEST_SEARCH} characters at most.`} />
    );
  if (search.kind === 'failed') {
    const text =
      search.failure === 'throttled'
        ? 'Apple Maps is busy; wait a moment'
        : "Can't search; check connection";
    return (
      <Banner
        variant="warning"
        text={text}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (search.places.length === 0)
    return <Status text="Nothing found. Try the street and town." />;
  return search.places.slice(0, MAX_RESULTS).map((place, index) => (
    <PlaceButton
      key={index}
      isResult
      label={`${place.name}, ${place.address}`}
      place={place}
      onPress={() => {
        Keyboard.dismiss();
        onChoose(place);
      }}
    />
  ));
}

/** A search box, until a place is chosen; then that place, whole, so that a wrong one shows. */
export function PlaceField({
  label,
  input,
}: {
  label: string;
  input: PlaceInputState;
}) {
  const { place, text, error, onChangeText } = input;
  const [wasReopened, setReopened] = useState(false);

  if (place) {
    const reopen = () => {
      setReopened(true);
      onChangeText(place.name);
    };
    return (
      <FormField label={label}>
        <PlaceButton
          label={`${label}, ${place.name}, ${place.address}. Change`}
          place={place}
          onPress={reopen}
        />
      </FormField>
    );
  }
  return (
    <TextField
      label={label}
      icon="search"
      placeholder="Place or address"
      enterKeyHint="search"
      autoFocus={wasReopened}
      selectTextOnFocus
      value={text}
      error={error}
      onChangeText={onChangeText}
    >
      <SearchResults {...input} />
    </TextField>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  result: { borderTopWidth: 1, borderTopColor: appColors.border },
  names: { flex: 1 },
  status: { paddingVertical: space.sm },
});

import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  FieldFrame,
  Glyph,
  NoticeBox,
  Tappable,
  TypedField,
  Words,
} from '../../../components/ui';
import type { FoundPlace } from '../../../core/model';
import { LONGEST_SEARCH } from '../../../core/thresholds';
import type { SearchResult } from '../../../runtime/commands/places';
import { gap, hue } from '../../../theme';

const MOST_SHOWN = 8;

export interface PlaceEntry {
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
    <Tappable
      label={label}
      onPress={onPress}
      style={[styles.place, isResult && styles.result]}
    >
      <View style={styles.names}>
        <Words as="value" color={isResult ? hue.action : hue.ink}>
          {place.name}
        </Words>
        {!!place.address && <Words color={hue.softInk}>{place.address}</Words>}
      </View>
      <Glyph name="pin" />
    </Tappable>
  );
}

const Status = ({ text }: { text: string }) => (
  <Words role="status" color={hue.softInk} style={styles.status}>
    {text}
  </Words>
);

function SearchOutcome({ search, onChoose, onRetry }: PlaceEntry) {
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
      <NoticeBox
        tint="caution"
        text={text}
        wayOut={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (search.places.length === 0)
    return <Status text="Nothing found. Try the street and town." />;
  return search.places.slice(0, MOST_SHOWN).map((place, index) => (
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
  entry,
}: {
  label: string;
  entry: PlaceEntry;
}) {
  const { place, text, error, onChangeText } = entry;
  const [wasReopened, setReopened] = useState(false);

  if (place) {
    const reopen = () => {
      setReopened(true);
      onChangeText(place.name);
    };
    return (
      <FieldFrame label={label}>
        <PlaceButton
          label={`${label}, ${place.name}, ${place.address}. Change`}
          place={place}
          onPress={reopen}
        />
      </FieldFrame>
    );
  }
  return (
    <TypedField
      label={label}
      glyph="search"
      placeholder="Place or address"
      enterKeyHint="search"
      autoFocus={wasReopened}
      selectTextOnFocus
      value={text}
      error={error}
      onChangeText={onChangeText}
    >
      <SearchOutcome {...entry} />
    </TypedField>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingVertical: gap.tight,
  },
  result: { borderTopWidth: 1, borderTopColor: hue.line },
  names: { flex: 1 },
  status: { paddingVertical: gap.tight },
});

import { StyleSheet } from 'react-native';
import { AppText, Banner } from '../../../components/ui';
import { LONGEST_SEARCH } from '../../../core/thresholds';
import type { SearchResult } from '../../../runtime/commands/places';
import { appColors, space } from '../../../theme';
import { searchFailureText } from '../failureTexts';

export type SearchState =
  | SearchResult
  | { kind: 'searching' | 'findingSpot' | 'noSpot' | 'spotNotAllowed' };

const Note = ({ text }: { text: string }) => (
  <AppText role="status" color={appColors.textSecondary} style={styles.note}>
    {text}
  </AppText>
);

export function SearchStatus({
  search,
  onRetry,
}: {
  search: SearchState;
  onRetry(): void;
}) {
  const retry = { label: 'Try again', onPress: onRetry };
  switch (search.kind) {
    case 'searching':
      return <Note text="Searching…" />;
    case 'findingSpot':
      return <Note text="Finding where you are…" />;
    case 'tooLong':
      return (
        <Note text={`Search with ${LONGEST_SEARCH} characters at most.`} />
      );
    case 'found':
      return (
        search.places.length === 0 && (
          <Note text="Nothing found. Try the street and town." />
        )
      );
    case 'failed':
      return (
        <Banner
          variant="warning"
          text={searchFailureText(search.failure)}
          action={retry}
        />
      );
    case 'noSpot':
      return (
        <Banner
          variant="warning"
          icon="locate"
          text="Can't find your position"
          action={retry}
        />
      );
    case 'spotNotAllowed':
      return (
        <Banner
          variant="warning"
          icon="locate"
          text="To come back to this spot, turn on Precise Location in iPhone Settings."
        />
      );
  }
}

const styles = StyleSheet.create({ note: { paddingVertical: space.sm } });

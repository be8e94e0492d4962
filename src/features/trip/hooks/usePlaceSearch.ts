import { useEffect, useState } from 'react';
import type { FoundPlace, GeoPoint } from '../../../core/model';
import type { SearchResult } from '../../../runtime/commands/places';
import { useCommands } from '../../../store';
import type { PlaceInputState } from '../components/PlaceField';

/** Maps throttles searches, so wait for a pause in the typing. */
export const DEBOUNCE_MS = 500;

interface PlaceQuery {
  text: string;
  /** Pasted text is complete: search at once, and take the best match. */
  isComplete: boolean;
}

export function usePlaceSearch(
  initial: FoundPlace | null,
  near: GeoPoint | null,
) {
  const commands = useCommands();
  const [place, setPlace] = useState(initial);
  const [query, setQuery] = useState<PlaceQuery>({
    text: '',
    isComplete: false,
  });
  const [response, setResponse] = useState<{
    query: PlaceQuery;
    result: SearchResult;
  }>();
  const isSearching = place === null && query.text.trim() !== '';

  // Started now, so that the position is there by the first search.
  useEffect(() => void commands.locate(), [commands]);

  useEffect(() => {
    if (!isSearching) return;
    let isCurrent = true;
    const search = async () => {
      const result = await commands.searchPlaces(query.text, near ?? undefined);
      if (!isCurrent) return;
      setResponse({ query, result });
      if (query.isComplete && result.kind === 'found')
        setPlace(result.places[0] ?? null);
    };
    const timer = setTimeout(search, query.isComplete ? 0 : DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [commands, isSearching, query, near]);

  function startSearch(next: PlaceQuery) {
    setPlace(null);
    setQuery(next);
  }

  const search =
    response?.query === query
      ? response.result
      : ({ kind: 'searching' } as const);
  const input: PlaceInputState = {
    text: query.text,
    place,
    search: isSearching ? search : null,
    onChangeText: text => startSearch({ text, isComplete: false }),
    onChoose: setPlace,
    onRetry: () => startSearch({ ...query }),
  };
  return {
    input,
    resolve: (text: string) => startSearch({ text, isComplete: true }),
  };
}

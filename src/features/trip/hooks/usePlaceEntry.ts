import { useEffect, useState } from 'react';
import type { FoundPlace, GeoPoint } from '../../../core/model';
import type { SearchResult } from '../../../runtime/commands/places';
import { useCommands } from '../../../store';
import type { PlaceEntry } from '../components/PlaceField';

/** Maps throttles searches, so wait for a pause in the typing. */
export const TYPING_PAUSE_MS = 500;

interface PlaceQuery {
  text: string;
  /** Pasted text is complete: search at once, and take the best match. */
  isComplete: boolean;
}

export function usePlaceEntry(
  initial: FoundPlace | null,
  near: GeoPoint | null,
) {
  const commands = useCommands();
  const [place, setPlace] = useState(initial);
  const [query, setQuery] = useState<PlaceQuery>({
    text: '',
    isComplete: false,
  });
  const [answer, setAnswer] = useState<{
    query: PlaceQuery;
    result: SearchResult;
  }>();
  const isSearching = place === null && query.text.trim() !== '';

  useEffect(() => {
    if (!isSearching) return;
    let isCurrent = true;
    const search = async () => {
      const result = await commands.searchPlaces(query.text, near ?? undefined);
      if (!isCurrent) return;
      setAnswer({ query, result });
      if (query.isComplete && result.kind === 'found')
        setPlace(result.places[0] ?? null);
    };
    const timer = setTimeout(search, query.isComplete ? 0 : TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [commands, isSearching, query, near]);

  function ask(next: PlaceQuery) {
    setPlace(null);
    setQuery(next);
  }

  const search =
    answer?.query === query ? answer.result : ({ kind: 'searching' } as const);
  const entry: PlaceEntry = {
    text: query.text,
    place,
    search: isSearching ? search : null,
    onChangeText: text => ask({ text, isComplete: false }),
    onChoose: setPlace,
    onRetry: () => ask({ ...query }),
  };
  return { entry, resolve: (text: string) => ask({ text, isComplete: true }) };
}

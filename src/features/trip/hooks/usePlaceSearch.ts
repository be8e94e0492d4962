import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { FoundPlace, GeoPoint } from '../../../core/model';
import {
  onlyMatch,
  placeChoices,
  recentPlaces,
} from '../../../core/recentPlaces';
import { mayFindSpot } from '../../../core/returnTrip';
import { useCommands, useGetSnapshot, useRuntimeState } from '../../../store';
import type { PlaceInputState } from '../components/PlaceField';
import type { SearchState } from '../components/SearchStatus';

/** Maps throttles searches, so wait for a pause in the typing. */
export const DEBOUNCE_MS = 500;

/** `spot` asks where the phone is. Only `typed` waits for a pause, and lists a lone match. */
interface PlaceQuery {
  kind: 'typed' | 'pasted' | 'spot';
  text: string;
}

interface PlaceSearchOptions {
  near?: GeoPoint | null;
  onSpotFound?(spot: FoundPlace): void;
}

export function usePlaceSearch(
  initial: FoundPlace | null,
  { near, onSpotFound }: PlaceSearchOptions = {},
) {
  const commands = useCommands();
  const snapshot = useGetSnapshot();
  const history = useRuntimeState('history');
  const recent = useMemo(() => recentPlaces(history), [history]);
  /** It stays on offer until another is chosen. */
  const [kept, setKept] = useState(initial);
  /** Null while the search box is closed. */
  const [query, setQuery] = useState<PlaceQuery | null>(null);
  const [response, setResponse] = useState<{
    query: PlaceQuery;
    state: SearchState;
  }>();
  const asked = query?.kind === 'spot' || query?.text.trim() ? query : null;

  function choose(place: FoundPlace | null) {
    setKept(place);
    setQuery(null);
  }

  const lookUp = useEffectEvent(
    async ({ kind, text }: PlaceQuery): Promise<SearchState> => {
      if (kind !== 'spot')
        return commands.searchPlaces(text, near ?? undefined);
      if (snapshot().permissionStatus?.location === 'notAsked')
        await commands.requestPermission('whileInUse');
      const spot = await commands.findSpot();
      if (spot) return { kind: 'found', places: [spot] };
      return {
        kind: mayFindSpot(snapshot().permissionStatus)
          ? 'noSpot'
          : 'spotNotAllowed',
      };
    },
  );

  const receive = useEffectEvent((answered: PlaceQuery, state: SearchState) => {
    const match =
      answered.kind !== 'typed' &&
      state.kind === 'found' &&
      onlyMatch(state.places);
    if (!match) return setResponse({ query: answered, state });
    choose(match);
    if (answered.kind === 'spot') onSpotFound?.(match);
  });

  useEffect(() => {
    if (!asked) return;
    let isCurrent = true;
    const run = async () => {
      const state = await lookUp(asked);
      if (isCurrent) receive(asked, state);
    };
    const timer = setTimeout(run, asked.kind === 'typed' ? DEBOUNCE_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [asked, near]);

  const pending = {
    kind: asked?.kind === 'spot' ? 'findingSpot' : 'searching',
  } as const;
  const search =
    asked && (response?.query === asked ? response.state : pending);
  const text = query?.text ?? '';
  const found = search?.kind === 'found' ? search.places : [];
  const input: PlaceInputState = {
    text,
    place: query ? null : kept,
    choices: placeChoices(text, {
      kept,
      recent,
      found: search?.kind === 'failed' ? null : found,
    }),
    search,
    onChangeText: typed => setQuery({ kind: 'typed', text: typed }),
    onChoose: choose,
    onRetry: () => setQuery(query && { ...query }),
  };

  return {
    input,
    /** What Save takes: nothing while the field shows a search for some other place. */
    place: asked ? null : kept,
    isEmpty: !asked && !kept,
    isDirty: asked !== null || kept !== initial,
    clear: () => choose(null),
    findSpot: () => setQuery({ kind: 'spot', text: '' }),
    replaceWith(pasted: string) {
      setKept(null);
      setQuery({ kind: 'pasted', text: pasted });
    },
  };
}

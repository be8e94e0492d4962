import { metresBetween } from './geo';
import type { EndedTrip, FoundPlace } from './model';
import { MOVE_M } from './thresholds';
import { destinationOf } from './trip';

/** More would push the rest of the form off a small screen. Typing reaches the others. */
const RECENT_LISTED = 3;
const FOUND_LISTED = 8;

/** Maps moves a pin by a few metres from one search to the next. */
const isSamePlace = (a: FoundPlace, b: FoundPlace) =>
  a.name === b.name && a.address === b.address && metresBetween(a, b) < MOVE_M;

const distinct = (places: FoundPlace[]) =>
  places.filter(
    (place, index) =>
      places.findIndex(other => isSamePlace(place, other)) === index,
  );

/** Latest first. A return trip's spot that Maps could not name is left out, since nothing says where it was. */
export const recentPlaces = (history: readonly EndedTrip[]) =>
  distinct(
    history
      .filter(
        trip => trip.createdVia !== 'returnHere' || trip.destinationAddress,
      )
      .map(destinationOf),
  );

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s,.()-]/);

function matching(places: FoundPlace[], text: string) {
  const typed = wordsOf(text);
  return places.filter(({ name, address }) => {
    const words = wordsOf(`${name} ${address}`);
    return typed.every(start => words.some(word => word.startsWith(start)));
  });
}

export interface PlaceChoice {
  place: FoundPlace;
  source: 'kept' | 'recent' | 'found';
}

interface PlaceSources {
  /** The place chosen so far. */
  kept: FoundPlace | null;
  recent: FoundPlace[];
  /** Null when the search failed. */
  found: FoundPlace[] | null;
}

/** The list under a place field. With no search and no match, any recent place is better than none. */
export function placeChoices(
  text: string,
  { kept, recent, found }: PlaceSources,
): PlaceChoice[] {
  const matches = matching(recent, text);
  const offered = found || matches.length > 0 ? matches : recent;
  const sourceOf = (place: FoundPlace) => {
    if (place === kept) return 'kept';
    return recent.includes(place) ? 'recent' : 'found';
  };
  return distinct([
    ...(kept ? [kept] : []),
    ...offered.slice(0, RECENT_LISTED),
    ...(found ?? []).slice(0, FOUND_LISTED),
  ]).map(place => ({ place, source: sourceOf(place) }));
}

/** The place that a pasted address stands for. Among several, only the user knows which. */
export function onlyMatch(found: FoundPlace[]): FoundPlace | null {
  const [first = null, second] = distinct(found);
  return second ? null : first;
}

import { isOnEarth } from '../../core/geo';
import type { FoundPlace, GeoPoint, MapsFailure } from '../../core/model';
import { mayFindSpot, servesAsSpot, spotAt } from '../../core/returnTrip';
import { LONGEST_SEARCH, MAPS_TIMEOUT } from '../../core/thresholds';
import { SECOND } from '../../core/time/units';
import type { Locator } from '../locator';
import type { RuntimeStore } from '../runtimeStore';
import { waitAtMost, withTimeout } from '../timeout';
import { mapsFailureOf } from '../traffic';

/** The name is a nicety, and someone is waiting. */
const DESCRIBE_LIMIT = 3 * SECOND;

export type SearchResult =
  | { kind: 'found'; places: FoundPlace[] }
  | { kind: 'tooLong' }
  | { kind: 'failed'; failure: MapsFailure };

export function placeCommands(store: RuntimeStore, locator: Locator) {
  const { maps, clock } = store.phone;

  /** Keeps one watch running across several steps that need the position. */
  const whileLocating = <T>(work: () => Promise<T>) =>
    locator.whileWatching('near', work);

  /** Whether the phone can say where it is. Later searches look around there. */
  const locate = async () => (await whileLocating(locator.anyFix)) !== null;

  /** Never waits for a position. */
  async function searchPlaces(
    typed: string,
    pickedOrigin?: GeoPoint,
  ): Promise<SearchResult> {
    const text = typed.replace(/\s+/g, ' ').trim();
    if (text.length > LONGEST_SEARCH) return { kind: 'tooLong' };
    if (!text) return { kind: 'found', places: [] };
    try {
      const places = await withTimeout(
        clock,
        MAPS_TIMEOUT,
        maps.search(text, pickedOrigin ?? locator.lastKnown()),
      );
      return { kind: 'found', places: places.filter(isOnEarth) };
    } catch (error) {
      return { kind: 'failed', failure: mapsFailureOf(error) };
    }
  }

  /** Where the phone is, as a return trip's destination. Null if it cannot say well enough. */
  async function findSpot(): Promise<FoundPlace | null> {
    if (!mayFindSpot(store.state.permissionStatus)) return null;
    const askedAt = store.now();
    const spot = await locator.whileWatching('exact', () =>
      locator.bestFix(fix => servesAsSpot(fix, askedAt)),
    );
    if (!spot) return null;
    return spotAt(
      spot,
      await waitAtMost(clock, DESCRIBE_LIMIT, maps.describe(spot)),
    );
  }

  return { whileLocating, locate, searchPlaces, findSpot };
}

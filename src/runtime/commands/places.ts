import { isOnEarth } from '../../core/geo';
import { directionsUrl } from '../../core/mapsApps';
import {
  type FoundPlace,
  type GeoPoint,
  MAPS_APPS,
  type MapsApp,
  type MapsFailure,
} from '../../core/model';
import { LONGEST_SEARCH, MAPS_TIMEOUT } from '../../core/thresholds';
import { isLocationAllowed } from '../../core/schedule';
import { askPosition, mapsFailureOf } from '../requests';
import type { RuntimeStore } from '../runtimeStore';
import { withTimeout } from '../timeout';

const ANY_PLACE = { name: '', address: '', lat: 0, lng: 0 };

export type SearchResult =
  | { kind: 'found'; places: FoundPlace[] }
  | { kind: 'tooLong' }
  | { kind: 'failed'; failure: MapsFailure };

export function placeCommands(store: RuntimeStore) {
  const { maps, links, clock } = store.phone;

  async function searchPlaces(
    typed: string,
    pickedOrigin?: GeoPoint,
  ): Promise<SearchResult> {
    const text = typed.replace(/\s+/g, ' ').trim();
    if (text.length > LONGEST_SEARCH) return { kind: 'tooLong' };
    if (!text) return { kind: 'found', places: [] };
    const fix = isLocationAllowed(store.state.permissionStatus)
      ? await askPosition(store.phone, 'coarse')
      : null;
    try {
      const places = await withTimeout(
        clock,
        MAPS_TIMEOUT,
        maps.search(text, fix ?? pickedOrigin ?? null),
      );
      return { kind: 'found', places: places.filter(isOnEarth) };
    } catch (error) {
      return { kind: 'failed', failure: mapsFailureOf(error) };
    }
  }

  /** Apple Maps is always among them. */
  async function installedMapsApps(): Promise<MapsApp[]> {
    const isInstalled = await Promise.all(
      MAPS_APPS.map(
        app =>
          app === 'apple' ||
          links.canOpen(directionsUrl(app, ANY_PLACE)).catch(() => false),
      ),
    );
    return MAPS_APPS.filter((_, index) => isInstalled[index]);
  }

  /** False if the link failed. */
  const openDirections = (app: MapsApp, place: FoundPlace) =>
    links.open(directionsUrl(app, place)).then(
      () => true,
      () => false,
    );

  return { searchPlaces, installedMapsApps, openDirections };
}

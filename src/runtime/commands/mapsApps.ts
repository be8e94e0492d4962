import type { AppLinks } from '../../api/ports';
import { directionsUrl } from '../../core/mapsApps';
import { type FoundPlace, MAPS_APPS, type MapsApp } from '../../core/model';

const ANY_PLACE = { name: '', address: '', lat: 0, lng: 0 };

export function mapsAppCommands(links: AppLinks) {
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

  return { installedMapsApps, openDirections };
}

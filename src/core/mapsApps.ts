import type { FoundPlace, MapsApp, Settings } from './model';

export const MAPS_APP_NAMES: Record<MapsApp, string> = {
  apple: 'Apple Maps',
  google: 'Google Maps',
  waze: 'Waze',
  osmand: 'OsmAnd',
};

// encodeURIComponent throws on half a surrogate pair.
const encodeName = (name: string) =>
  encodeURIComponent(name.replace(/[\ud800-\udfff]/gu, ''));

export function directionsUrl(app: MapsApp, place: FoundPlace): string {
  // Fixed digits, or a point near the equator would be written as 1e-7.
  const [lat, lng] = [place.lat.toFixed(6), place.lng.toFixed(6)];
  switch (app) {
    case 'apple':
      return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
    case 'google':
      return `comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`;
    case 'waze':
      return `waze://?ll=${lat},${lng}&navigate=yes`;
    case 'osmand':
      return `osmandmaps://navigate?lat=${lat}&lon=${lng}&title=${encodeName(place.name)}`;
  }
}

/** The app that opens without asking, if there is one and it is still installed. */
export const preferredMapsApp = (
  settings: Settings,
  installed: readonly MapsApp[],
) =>
  installed.find(
    app => settings.alwaysUsePreferred && app === settings.preferredMapsApp,
  ) ?? null;

/** Null goes back to asking each time. */
export const mapsAppSettings = (app: MapsApp | null): Partial<Settings> => ({
  preferredMapsApp: app,
  alwaysUsePreferred: app !== null,
});

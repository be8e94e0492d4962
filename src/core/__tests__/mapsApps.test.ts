import {
  directionsUrl,
  MAPS_APP_NAMES,
  mapsAppSettings,
  preferredMapsApp,
} from '../mapsApps';
import { SCHOOL } from './samples';

test.each([
  [
    'apple',
    'Apple Maps',
    'https://maps.apple.com/?daddr=0.000000,20.000000&dirflg=d',
  ],
  [
    'google',
    'Google Maps',
    'comgooglemaps://?daddr=0.000000,20.000000&directionsmode=driving',
  ],
  ['waze', 'Waze', 'waze://?ll=0.000000,20.000000&navigate=yes'],
  [
    'osmand',
    'OsmAnd',
    'osmandmaps://navigate?lat=0.000000&lon=20.000000&title=School',
  ],
])('%s has its name and its link', (app, name, url) => {
  expect([MAPS_APP_NAMES[app], directionsUrl(app, SCHOOL)]).toEqual([
    name,
    url,
  ]);
});

test.each([
  ['waze', true, 'waze'],
  ['waze', false, null],
  ['google', true, null],
])(
  'preferring %s, always %s, opens %s',
  (app, alwaysUsePreferred, expected) => {
    const settings = { preferredMapsApp: app, alwaysUsePreferred };
    expect(preferredMapsApp(settings, ['apple', 'waze'])).toBe(expected);
  },
);

test.each([
  ['waze', true],
  [null, false],
])('choosing %s sets "always use" to %s', (app, alwaysUsePreferred) => {
  expect(mapsAppSettings(app)).toEqual({
    preferredMapsApp: app,
    alwaysUsePreferred,
  });
});

import {
  isLocationAllowed,
  isLocationPrecise,
  nextPermissionStep,
  openPermissionStep,
  settingsAfterAsking,
} from '../permissions';
import { allowed } from './samples';

test.each([
  [null, false, true],
  [allowed(), true, true],
  [allowed({ location: 'whileInUse', isLocationPrecise: false }), true, false],
  [allowed({ location: 'denied' }), false, true],
  [allowed({ location: 'notAsked' }), false, true],
])(
  'location is allowed and precise, or not (%#)',
  (status, isAllowed, isPrecise) => {
    expect([isLocationAllowed(status), isLocationPrecise(status)]).toEqual([
      isAllowed,
      isPrecise,
    ]);
  },
);

const UNASKED = { notifications: 'notAsked', alarms: 'notAsked' };

test.each([
  [{}, {}, [], null],
  [{ ...UNASKED, location: 'notAsked' }, {}, [], 'whileInUse'],
  [{ ...UNASKED, location: 'notAsked' }, {}, ['whileInUse'], 'notifications'],
  [{ ...UNASKED, location: 'whileInUse' }, {}, [], 'always'],
  [{ ...UNASKED, location: 'denied' }, {}, [], 'notifications'],
  [{ location: 'whileInUse' }, { hasAskedForAlways: true }, [], null],
  [{ alarms: 'notAsked' }, {}, [], 'alarms'],
  [{ alarms: 'notAsked' }, { hasAlarm: false }, [], null],
  [{ alarms: 'unavailable', notifications: 'denied' }, {}, [], null],
])(
  'with %j and %j, after %j, the next question is %s',
  (status, changes, asked, expected) => {
    const needs = { hasAskedForAlways: false, hasAlarm: true, ...changes };
    expect(nextPermissionStep(allowed(status), needs, asked)).toBe(expected);
  },
);

test.each([
  [false, null, undefined, null],
  [false, { hasAlarm: true }, undefined, 'alarms'],
  [true, { hasAlarm: false }, undefined, 'alarms'],
  [true, null, ['alarms'], null],
])(
  'with the default alarm %s and the trip %j, after %j, Settings asks for %s',
  (defaultHasAlarm, trip, asked, expected) => {
    const status = allowed({ location: 'whileInUse', alarms: 'notAsked' });
    const settings = { defaultHasAlarm, hasAskedForAlways: true };
    expect(openPermissionStep(status, settings, trip, asked)).toBe(expected);
    expect(openPermissionStep(null, settings, trip, asked)).toBeNull();
  },
);

test.each([
  [false, 'always', true],
  [true, 'whileInUse', false],
  [true, 'notifications', true],
  [false, 'alarms', false],
])('having asked for Always (%s) is, after %s, %s', (before, step, after) => {
  const settings = { defaultBufferMin: 5, hasAskedForAlways: before };
  expect(settingsAfterAsking(settings, step)).toEqual({
    ...settings,
    hasAskedForAlways: after,
  });
});

import { driveFrom } from '../drive';
import { METRES_PER_DEGREE } from '../geo';
import { launchState } from '../state';
import { trackingFor } from '../tracking';

/** The instant of a minute, counted from midnight UTC. */
export const min = minute =>
  minute === null ? null : Math.round(minute * 60000);

export const UTC = { timeZone: 'UTC', locale: 'en-GB', uses24HourClock: true };
export const TRIP_ID = '11111111-2222-4333-8444-5555ABCDEF01';
export const SCHOOL = { name: 'School', address: '1 Hill Rd', lat: 0, lng: 20 };

/** Metres north and east of the school. */
export const point = (northM, eastM = 0) => ({
  lat: northM / METRES_PER_DEGREE,
  lng: 20 + eastM / METRES_PER_DEGREE,
});

export const fixAt = (minute, northM, accuracyM = 10, eastM = 0) => ({
  ...point(northM, eastM),
  accuracyM,
  at: min(minute),
});

export const drive = (minutes, northM = 20000, source = 'live') =>
  driveFrom(point(northM), Math.round(minutes * 60), source, 0);

export const alertTimes = (ready, leave, repeatedAlerts = []) => ({
  readyAlertAt: min(ready),
  leaveAlertAt: min(leave),
  repeatedAlerts,
});

/** Due at minute 100, 20 km and 30 minutes off: get ready at 50, leave at 60. */
export const tripWith = (changes = {}) => ({
  id: TRIP_ID,
  createdVia: 'form',
  destinationName: SCHOOL.name,
  destinationAddress: SCHOOL.address,
  destLat: SCHOOL.lat,
  destLng: SCHOOL.lng,
  deadline: min(100),
  bufferMin: 10,
  warningMin: 10,
  hasAlarm: false,
  ...drive(30),
  readyAt: min(50),
  leaveAt: min(60),
  ...alertTimes(50, 60),
  state: 'relax',
  savedAt: 0,
  leaveShiftMin: 0,
  reminderAt: null,
  proximity: 'away',
  hasBeenAway: true,
  hasBeenFar: true,
  activityStartedAt: null,
  isActivityDismissed: false,
  ...changes,
});

export const tappedAt = minute => ({
  state: 'onMyWay',
  isNoticed: false,
  departedAt: min(minute),
  etaAt: min(minute + 30),
});

export const noticedAt = minute => ({ ...tappedAt(minute), isNoticed: true });

export function runningWith(tripChanges = {}, trackingChanges = {}) {
  const trip = tripWith(tripChanges);
  return { trip, tracking: { ...trackingFor(trip, 0), ...trackingChanges } };
}

export const allowed = (changes = {}) => ({
  location: 'always',
  isLocationPrecise: true,
  notifications: 'granted',
  isTimeSensitiveOn: true,
  alarms: 'granted',
  ...changes,
});

export const stateWith = (running, changes = {}) => ({
  ...launchState(false, 0),
  permissionStatus: allowed(),
  running,
  ...changes,
});

export const questionWith = (changes = {}) => ({
  deadline: min(100),
  bufferMin: 10,
  origin: point(20000),
  isOriginGuessed: false,
  destination: SCHOOL,
  isOnTheWay: false,
  isLeaveAlertOwed: false,
  known: drive(30),
  ...changes,
});

export const stayFrom = (minute, northM, isTimed = true) => ({
  firstFix: fixAt(minute, northM),
  isTimed,
});

/** Fixes a quarter of a minute apart, the last at `minute`. */
export const trailTo = (minute, ...northMs) =>
  northMs.map((northM, index) =>
    fixAt(minute - (northMs.length - 1 - index) / 4, northM),
  );

import {
  isAhead,
  isLeaveAlertOwed,
  isWaitingThere,
} from '../../core/alerts/times';
import { ringsAsAlarm } from '../../core/alerts/wanted';
import type { PermissionStatus, RunningTrip } from '../../core/model';
import { isLocationAllowed } from '../../core/permissions';
import type { Snapshot } from '../../runtime';
import type { IconName, StatusVariant } from '../../theme';

export type NoticeAction =
  'openSettings' | 'requestPermissions' | 'retry' | 'acceptDamage';

export const NOTICE_ACTION_LABELS: Record<NoticeAction, string> = {
  openSettings: 'Open Settings',
  requestPermissions: 'Allow',
  retry: 'Try again',
  acceptDamage: 'OK',
};

const noticeOf =
  (variant: StatusVariant) =>
  (icon: IconName, action: NoticeAction | null, text: string) => ({
    variant,
    icon,
    action,
    text,
  });
const error = noticeOf('error');
const warning = noticeOf('warning');

const NO_ALERTS = 'Notifications are off, so no alerts will fire.';
const ONLY_ALARMS = 'Notifications are off, so only the alarm will ring.';
const NO_ALARMS = "Alarms aren't allowed, so a muted phone will stay silent.";
const NO_LOCATION =
  "Location is off, so the times won't follow you or the traffic.";

/** Home shows these and Siri speaks them, gravest first, so each must make sense aloud. */
export const NOTICES = {
  notificationsDenied: error('bellOff', 'openSettings', NO_ALERTS),
  notificationsNotAsked: error('bellOff', 'requestPermissions', NO_ALERTS),
  notificationsDeniedWithAlarm: error('bellOff', 'openSettings', ONLY_ALARMS),
  notificationsNotAskedWithAlarm: error(
    'bellOff',
    'requestPermissions',
    ONLY_ALARMS,
  ),
  alertRefused: error(
    'bellOff',
    'retry',
    "iOS didn't accept an alert, so it may not fire. The app keeps trying.",
  ),
  alarmsDenied: error('bellOff', 'openSettings', NO_ALARMS),
  alarmsNotAsked: error('bellOff', 'requestPermissions', NO_ALARMS),
  alarmsUnavailable: error(
    'bellOff',
    null,
    'Alarms need iOS 26.1, so a muted phone will stay silent. Set one in Clock.',
  ),
  alarmRefused: error(
    'bellOff',
    'retry',
    "iOS didn't accept an alarm, so a muted phone may stay silent. The app keeps trying.",
  ),
  writeFailing: error(
    'warning',
    'retry',
    "Your last change isn't stored yet. Free some space; the app keeps trying.",
  ),
  damagedRecords: error(
    'warning',
    'acceptDamage',
    "Some saved data was damaged and couldn't be read. Alerts already set will still fire.",
  ),
  alarmTooNear: warning(
    'bellOff',
    null,
    'No alarm rings this close to the destination, so a muted phone will stay silent here.',
  ),
  timeSensitiveOff: warning(
    'bell',
    'openSettings',
    'Time Sensitive Notifications are off, so a Focus can silence both alerts.',
  ),
  locationDenied: warning('locate', 'openSettings', NO_LOCATION),
  locationNotAsked: warning('locate', 'requestPermissions', NO_LOCATION),
  alwaysDenied: warning(
    'locate',
    'openSettings',
    'The trip only updates while the app is open. Set Location to Always.',
  ),
  approximateLocation: warning(
    'locate',
    'openSettings',
    'Precise Location is off, so the drive time is rough and arrival goes unnoticed.',
  ),
};

export type NoticeId = keyof typeof NOTICES;

const NOTICE_IDS = Object.keys(NOTICES) as NoticeId[];

type Conditions = Partial<Record<NoticeId, boolean>>;
type NoticeInputs = Pick<
  Snapshot,
  | 'trip'
  | 'permissionStatus'
  | 'isAlertRefused'
  | 'isAlarmRefused'
  | 'isWriteFailing'
  | 'hasDamagedRecords'
>;

/** Whether an alarm is still to ring, as far as the app can tell. */
export const isAlarmSet = (
  { trip, permissionStatus, isAlarmRefused }: NoticeInputs,
  now: number,
) =>
  trip !== null &&
  ringsAsAlarm(trip) &&
  isAhead(trip.leaveAlertAt, now) &&
  permissionStatus?.alarms === 'granted' &&
  !isAlarmRefused;

function alertConditions(
  trip: RunningTrip,
  { notifications, alarms, isTimeSensitiveOn }: PermissionStatus,
  inputs: NoticeInputs,
  now: number,
): Conditions {
  if (trip.state === 'onMyWay' && !isLeaveAlertOwed(trip, now)) return {};

  const wantsAlarm = trip.hasAlarm && isAhead(trip.leaveAlertAt, now);
  const mayAlarm = wantsAlarm && alarms === 'granted';
  const willAlarm = isAlarmSet(inputs, now);
  // Someone who is driving, or has just parked, needs no telling that nothing will wake them.
  const isUpAndAbout = trip.state === 'onMyWay' || isWaitingThere(trip);
  return {
    notificationsDenied: notifications === 'denied' && !willAlarm,
    notificationsNotAsked: notifications === 'notAsked' && !willAlarm,
    notificationsDeniedWithAlarm: notifications === 'denied' && willAlarm,
    notificationsNotAskedWithAlarm: notifications === 'notAsked' && willAlarm,
    alertRefused: notifications === 'granted' && inputs.isAlertRefused,
    timeSensitiveOff: notifications === 'granted' && !isTimeSensitiveOn,
    alarmsDenied: wantsAlarm && alarms === 'denied',
    alarmsNotAsked: wantsAlarm && alarms === 'notAsked',
    alarmsUnavailable: wantsAlarm && alarms === 'unavailable',
    alarmRefused: mayAlarm && inputs.isAlarmRefused,
    alarmTooNear: mayAlarm && !ringsAsAlarm(trip) && !isUpAndAbout,
  };
}

const locationConditions = (status: PermissionStatus): Conditions => ({
  locationDenied: status.location === 'denied',
  locationNotAsked: status.location === 'notAsked',
  alwaysDenied: status.location === 'whileInUse',
  approximateLocation: isLocationAllowed(status) && !status.isLocationPrecise,
});

export function noticesFor(inputs: NoticeInputs, now: number): NoticeId[] {
  const { trip, permissionStatus } = inputs;
  const applies: Conditions = {
    alertRefused: inputs.isAlertRefused && permissionStatus === null,
    writeFailing: inputs.isWriteFailing,
    damagedRecords: inputs.hasDamagedRecords,
    ...(trip &&
      permissionStatus && {
        ...alertConditions(trip, permissionStatus, inputs, now),
        ...locationConditions(permissionStatus),
      }),
  };
  return NOTICE_IDS.filter(id => applies[id]);
}

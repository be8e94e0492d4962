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

const notice = (
  variant: StatusVariant,
  icon: IconName,
  action: NoticeAction,
  text: string,
) => ({ variant, icon, action, text });

const NO_ALERTS = 'Notifications are off, so no alerts will fire.';
const NO_LOCATION =
  "Location is off, so the leave time won't follow you or the traffic.";

export const NOTICES = {
  notificationsDenied: notice('error', 'bellOff', 'openSettings', NO_ALERTS),
  notificationsNotAsked: notice(
    'error',
    'bellOff',
    'requestPermissions',
    NO_ALERTS,
  ),
  alertRefused: notice(
    'error',
    'bellOff',
    'retry',
    "iOS didn't accept an alert, so it may not fire. The app keeps trying.",
  ),
  writeFailing: notice(
    'error',
    'warning',
    'retry',
    "Your last change isn't stored yet. Free some space; the app keeps trying.",
  ),
  damagedRecords: notice(
    'error',
    'warning',
    'acceptDamage',
    "Some saved data was damaged and couldn't be read. Alerts already set will still fire.",
  ),
  timeSensitiveOff: notice(
    'warning',
    'bell',
    'openSettings',
    'Time Sensitive Notifications are off, so a Focus can silence the leave alert.',
  ),
  locationDenied: notice('warning', 'locate', 'openSettings', NO_LOCATION),
  locationNotAsked: notice(
    'warning',
    'locate',
    'requestPermissions',
    NO_LOCATION,
  ),
  alwaysDenied: notice(
    'warning',
    'locate',
    'openSettings',
    'The leave time only updates while the app is open. Set Location to Always.',
  ),
  approximateLocation: notice(
    'warning',
    'locate',
    'openSettings',
    'Precise Location is off, so the drive time is rough and arrival goes unnoticed.',
  ),
};

export type NoticeId = keyof typeof NOTICES;

type NoticeInputs = Pick<
  Snapshot,
  | 'trip'
  | 'permissionStatus'
  | 'isAlertRefused'
  | 'isWriteFailing'
  | 'hasDamagedRecords'
>;

export function noticesFor({
  trip,
  permissionStatus,
  ...failures
}: NoticeInputs): NoticeId[] {
  const forLocation = trip ? permissionStatus : null;
  // On the way there are no alerts left to miss.
  const forAlerts = trip?.state === 'onMyWay' ? null : forLocation;
  const areAlertsOn = forAlerts?.notifications === 'granted';
  const isLocationOn = isLocationAllowed(forLocation);
  const applies: Record<NoticeId, boolean> = {
    notificationsDenied: forAlerts?.notifications === 'denied',
    notificationsNotAsked: forAlerts?.notifications === 'notAsked',
    alertRefused:
      failures.isAlertRefused && (areAlertsOn || permissionStatus === null),
    writeFailing: failures.isWriteFailing,
    damagedRecords: failures.hasDamagedRecords,
    timeSensitiveOff: areAlertsOn && !forAlerts.isTimeSensitiveOn,
    locationDenied: forLocation?.location === 'denied',
    locationNotAsked: forLocation?.location === 'notAsked',
    alwaysDenied: forLocation?.location === 'whileInUse',
    approximateLocation: isLocationOn && !forLocation?.isLocationPrecise,
  };
  return (Object.keys(applies) as NoticeId[]).filter(id => applies[id]);
}

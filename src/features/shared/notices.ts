import { isLocationAllowed } from '../../core/schedule';
import type { Snapshot } from '../../runtime';
import type { GlyphName, TintName } from '../../theme';

export type Remedy =
  'openSettings' | 'askPermissions' | 'retry' | 'acceptDamage';

export const REMEDY_LABELS: Record<Remedy, string> = {
  openSettings: 'Open Settings',
  askPermissions: 'Allow',
  retry: 'Try again',
  acceptDamage: 'OK',
};

const notice = (
  tint: TintName,
  glyph: GlyphName,
  remedy: Remedy,
  text: string,
) => ({ tint, glyph, remedy, text });

const NO_ALERTS = 'Notifications are off, so no alerts will fire.';
const NO_LOCATION =
  "Location is off, so the leave time won't follow you or the traffic.";

export const NOTICES = {
  notificationsDenied: notice('alarm', 'bellOff', 'openSettings', NO_ALERTS),
  notificationsNotAsked: notice(
    'alarm',
    'bellOff',
    'askPermissions',
    NO_ALERTS,
  ),
  alertRefused: notice(
    'alarm',
    'bellOff',
    'retry',
    "iOS didn't accept an alert, so it may not fire. The app keeps trying.",
  ),
  writeFailing: notice(
    'alarm',
    'caution',
    'retry',
    "Your last change isn't stored yet. Free some space; the app keeps trying.",
  ),
  damagedRecords: notice(
    'alarm',
    'caution',
    'acceptDamage',
    "Some saved data was damaged and couldn't be read. Alerts already set will still fire.",
  ),
  timeSensitiveOff: notice(
    'caution',
    'bell',
    'openSettings',
    'Time Sensitive Notifications are off, so a Focus can silence the leave alert.',
  ),
  locationDenied: notice('caution', 'locate', 'openSettings', NO_LOCATION),
  locationNotAsked: notice('caution', 'locate', 'askPermissions', NO_LOCATION),
  alwaysDenied: notice(
    'caution',
    'locate',
    'openSettings',
    'The leave time only updates while the app is open. Set Location to Always.',
  ),
  approximateLocation: notice(
    'caution',
    'locate',
    'openSettings',
    'Precise Location is off, so the drive time is rough and arrival goes unnoticed.',
  ),
};

export type NoticeId = keyof typeof NOTICES;

type Facts = Pick<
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
  ...faults
}: Facts): NoticeId[] {
  const forLocation = trip ? permissionStatus : null;
  // On the way there are no alerts left to miss.
  const forAlerts = trip?.state === 'onMyWay' ? null : forLocation;
  const areAlertsOn = forAlerts?.notifications === 'granted';
  const isLocationOn = isLocationAllowed(forLocation);
  const applies: Record<NoticeId, boolean> = {
    notificationsDenied: forAlerts?.notifications === 'denied',
    notificationsNotAsked: forAlerts?.notifications === 'notAsked',
    alertRefused:
      faults.isAlertRefused && (areAlertsOn || permissionStatus === null),
    writeFailing: faults.isWriteFailing,
    damagedRecords: faults.hasDamagedRecords,
    timeSensitiveOff: areAlertsOn && !forAlerts.isTimeSensitiveOn,
    locationDenied: forLocation?.location === 'denied',
    locationNotAsked: forLocation?.location === 'notAsked',
    alwaysDenied: forLocation?.location === 'whileInUse',
    approximateLocation: isLocationOn && !forLocation?.isLocationPrecise,
  };
  return (Object.keys(applies) as NoticeId[]).filter(id => applies[id]);
}

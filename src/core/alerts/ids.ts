import { ALERT_KINDS, type AlertKind, type WantedAlert } from '../model';

/** Stands for the trip in the alert about a save that failed. */
export const UNSAVED_TRIP_ID = 'unsaved';

/** iOS replaces a pending notification that has the same id, so one is always pending. */
export const notificationId = (tripId: string, kind: AlertKind) =>
  `${tripId}/${kind}`;

const alarmPrefix = (tripId: string) =>
  `${tripId.slice(-8).toLowerCase()}-a1a2-8000-800`;

const alarmStem = (tripId: string, kind: AlertKind) =>
  `${alarmPrefix(tripId)}${ALERT_KINDS.indexOf(kind)}-`;

/**
 * AlarmKit takes only UUIDs, and refuses one that it holds. This one spells out
 * the trip, the kind and the time, so a relaunch knows every alarm by its id.
 */
export const alarmId = (tripId: string, kind: AlertKind, fireAt: number) =>
  alarmStem(tripId, kind) + Math.round(fireAt).toString(16).padStart(12, '0');

/** At whatever time. */
export const isAlarmFor = ({ tripId, kind }: WantedAlert, id: string) =>
  id.startsWith(alarmStem(tripId, kind));

export const isAlertOf = (tripId: string, id: string) =>
  id.startsWith(`${tripId}/`) || id.startsWith(alarmPrefix(tripId));

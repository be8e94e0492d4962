import { driveOrigin } from './drive';
import { metresBetween } from './geo';
import type { Drive, GeoPoint, PermissionStatus } from './model';
import { NEAR_RADIUS_M } from './thresholds';
import { wallTimeAt } from './time/zone';

/** The hours in which a phone is likely to be muted, and its owner asleep. */
const NIGHT = { fromHour: 22, untilHour: 7 };

/** Why get ready may go unheard: no alarm was chosen, the phone gives none, or none rings this near. */
export type AlarmAdvice = 'notChosen' | 'notPossible' | 'tooNear';

interface AlarmPlan {
  readyAt: number;
  hasAlarm: boolean;
  drive: Drive;
  destination: GeoPoint;
}

function isNight(instant: number, timeZone: string) {
  const { hour } = wallTimeAt(instant, timeZone);
  return hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
}

/** A return trip starts at its destination, but does not stay there. */
const startsNear = ({ drive, destination }: AlarmPlan) =>
  drive.driveSource !== 'here' &&
  metresBetween(driveOrigin(drive), destination) <= NEAR_RADIUS_M;

export function alarmAdvice(
  plan: AlarmPlan,
  alarms: PermissionStatus['alarms'],
  timeZone: string,
  now: number,
): AlarmAdvice | null {
  if (plan.readyAt <= now) return null;
  const isAtNight = isNight(plan.readyAt, timeZone);
  if (alarms === 'unavailable' || alarms === 'denied')
    return isAtNight ? 'notPossible' : null;
  if (startsNear(plan)) return isAtNight || plan.hasAlarm ? 'tooNear' : null;
  return isAtNight && !plan.hasAlarm ? 'notChosen' : null;
}

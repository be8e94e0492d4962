import type { ActivityState, Regional } from '../../src/core/model';
import { SECOND } from '../../src/core/time/units';
import {
  bufferSuffix,
  clockText,
  twoDigits,
} from '../../src/core/time/wording';

interface ActivityText {
  title: string;
  /** Says what `value` is. */
  label: string;
  value: string;
  details: string;
  isEstimate: boolean;
}

/** As iOS draws a timer: "1:05:00" or "4:59". */
function timerText(ms: number) {
  const seconds = Math.max(0, Math.floor(ms / SECOND));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const start = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}

function verdictText({ lateMin, bufferMin }: ActivityState) {
  const verdict = lateMin ? `${lateMin} min late` : 'On time';
  return verdict + bufferSuffix(bufferMin);
}

/** The widget's words, as in ActivityCard.swift. */
export function activityText(
  state: ActivityState,
  now: number,
  regional: Regional,
): ActivityText {
  const { readyAt, leaveAt, etaAt, deadline, isEstimate } = state;
  const time = (instant: number) => clockText(instant, regional);
  switch (state.phase) {
    case 'relax':
    case 'getReady':
      return {
        title:
          state.phase === 'relax'
            ? `Relax until ${time(readyAt)}`
            : 'Get ready',
        label: 'Leave in',
        value: timerText(leaveAt - now),
        details: `Get ready ${time(readyAt)} · Leave ${time(leaveAt)}`,
        isEstimate,
      };
    case 'leave':
      return {
        title: 'Time to go',
        label: 'Leave now',
        value: `+${timerText(now - leaveAt)}`,
        details: `Leave time ${time(leaveAt)} · Arrive by ${time(deadline)}`,
        isEstimate,
      };
    case 'onMyWay':
      return etaAt === null
        ? {
            title: 'On my way',
            label: 'Arrive by',
            value: time(deadline),
            details: 'No current ETA',
            // Only the deadline shows, and that is exact.
            isEstimate: false,
          }
        : {
            title: 'On my way',
            label: 'ETA',
            value: time(etaAt),
            details: `${verdictText(state)} · Arrive by ${time(deadline)}`,
            isEstimate,
          };
  }
}

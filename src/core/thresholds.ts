import { DAY, HOUR, MINUTE, SECOND } from './time/units';

export const MINUTE_LIMITS = {
  bufferMin: { min: 0, max: 120 },
  warningMin: { min: 1, max: 120 },
  manualDriveMin: { min: 1, max: 600 },
} as const;
export const FURTHEST_DEADLINE = 7 * DAY;
export const HISTORY_LENGTH = 100;
/** Longer than any address; more is a paste into the wrong field. */
export const LONGEST_SEARCH = 200;
/** Someone an hour late needs no countdown, and location must stop some time. */
export const EXPIRY_AFTER_DEADLINE = HOUR;

/** Traffic wobbles by a few minutes; stepping back for less would nag. */
export const STEP_BACK_MARGIN = 5 * MINUTE;
/** Times show in whole minutes, so a smaller shift is not worth a new alert. */
export const SMALLEST_SHIFT = MINUTE;

export const USUAL_CADENCE = 5 * MINUTE;
/** Close to leaving there is no slack left to absorb an old answer. */
export const FINAL_CADENCE = 2 * MINUTE;
export const FINAL_STRETCH = 20 * MINUTE;
/** Maps throttles, and a motorway covers 300 m in 10 seconds. */
export const SHORTEST_GAP = 30 * SECOND;
export const MAPS_TIMEOUT = 10 * SECOND;
/** No road is this long; an answer beyond it is garbage. */
export const LONGEST_DRIVE = 30 * DAY;
/** One missed recalculation, with a minute's grace. */
export const OVERDUE_AFTER = USUAL_CADENCE + MINUTE;
/** Further out, the traffic now says nothing about the traffic then. */
export const LIVE_TRAFFIC_HORIZON = 2 * HOUR;
/** Drives often run a tenth over what Maps said. */
export const DRIVE_PER_BUFFER = 10;

/** Less than this changes a drive by under a minute. */
export const MOVE_M = 300;
/** An older fix may be a kilometre behind a car. */
export const FRESH_FIX_AGE = MINUTE;
/** A return trip's spot is stored for good, so it is taken anew. */
export const SPOT_FIX_AGE = 10 * SECOND;
/** Leaves Siri time to ask Maps as well. */
export const FIX_TIMEOUT = 5 * SECOND;
/** A fix this old says nothing about where the phone is. */
export const USABLE_FIX_AGE = 5 * MINUTE;

export const ARRIVAL_RADIUS_M = 150;
/** A vaguer fix could be outside the circle that it seems to be in. */
export const ARRIVAL_ACCURACY_M = 100;
/** Longer than driving past, or a red light. */
export const ARRIVAL_STAY = 2 * MINUTE;
/** A stop at the destination before this is an errand, and the alerts stay. */
export const ARRIVAL_WINDOW = 15 * MINUTE;

/** iOS ends a Live Activity after 8 hours; one gone sooner was swiped away. */
export const ACTIVITY_LIFETIME = 8 * HOUR - MINUTE;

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
/** Drives often run a tenth over what Maps said. */
export const DRIVE_PER_BUFFER = 10;
/** Parking takes this long however short the drive. */
export const SMALLEST_SUGGESTED_BUFFER_MIN = 5;

// Alerts

/** Traffic wobbles by a few minutes; ringing again sooner would nag. */
export const REPEAT_GAP = 5 * MINUTE;
/** Times show in whole minutes, so a smaller shift is not worth a new alert. */
export const SMALLEST_SHIFT = MINUTE;
/** Time enough to reach the car, and then one last call. */
export const REMINDER_DELAYS = [3 * MINUTE, 8 * MINUTE];
/** A reminder or an alarm that could not ring in this time would come out of the blue. */
export const LATE_RING_LIMIT = MINUTE;

// Drive time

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
/** Real traffic seldom changes by more between two recalculations. */
export const SURPRISE = 3 * MINUTE;
/** The gap to the second recalculation, and time for its answer. */
export const SURPRISE_HOLD = 45 * SECOND;
/** A drive takes about 4.7 min × km^0.7 in a straight line, since longer ones use faster roads. */
export const FIRST_KM_SEC = 282;
export const DISTANCE_EXPONENT = 0.7;
/** A way out that took over twice that long had errands in it. */
export const SLOWEST_ROADS = 2;

// Position

/** Less than this changes a drive by under a minute. */
export const MOVE_M = 300;
/** A vaguer fix could be outside the arrival circle that it seems to be in. */
export const GOOD_ACCURACY_M = 100;
/** 250 km/h. A phone that seems to go faster has had a wild fix. */
export const TOP_SPEED_M_PER_SEC = 70;
/** An older fix may be a kilometre behind a car. */
export const FRESH_FIX_AGE = MINUTE;
/** A fix this old says nothing about where the phone is. */
export const USABLE_FIX_AGE = 5 * MINUTE;
/** With Precise Location off, iOS gives about four fixes an hour. */
export const APPROXIMATE_FIX_AGE = 20 * MINUTE;
/** A return trip's spot is stored for good, so it is taken anew. */
export const SPOT_FIX_AGE = 10 * SECOND;

// Setting off

/** 6 km/h, which is just over walking pace. */
export const DEPARTURE_M = 200;
export const DEPARTURE_WINDOW = 2 * MINUTE;
/** Driving that way any earlier is probably an errand. */
export const DEPARTURE_HORIZON = 15 * MINUTE;
/** Over a shorter time, the noise between two fixes looks like speed. */
export const TRAIL_STEP = 10 * SECOND;
/** The most that a wrong guess about setting off can cost. */
export const DEPARTURE_GRACE = 3 * MINUTE;
/** Longer than a red light. */
export const STANDSTILL = 3 * MINUTE;
/** The fixes of a parked car wander by less. */
export const STANDSTILL_RADIUS_M = 50;

// Arriving

export const ARRIVAL_RADIUS_M = 150;
/** Longer than driving past, or a red light. */
export const ARRIVAL_STAY = 2 * MINUTE;
/** A stop at the destination before this is an errand, and the leave alert stays. */
export const ARRIVAL_WINDOW = 15 * MINUTE;
/** An airport's car park can be this far from its pin. */
export const NEAR_RADIUS_M = 500;
/** Someone who was never further off may simply live near. */
export const FAR_M = 1000;

// Live Activity

/** iOS ends one after 8 hours. */
export const ACTIVITY_LIFETIME = 8 * HOUR - MINUTE;
/** iOS lets Siri start one in the background only until she has answered. */
export const SPOKEN_START_WINDOW = 10 * SECOND;

import * as v from 'valibot';
import {
  ALERT_KINDS,
  CREATED_VIA,
  DRIVE_SOURCES,
  ENDINGS,
  MAPS_APPS,
  PHASE_ALERT_KINDS,
  PHASES,
  PROXIMITIES,
} from '../../core/model';
import { areMinutesValid, type MinutesField } from '../../core/validation';

const instant = v.pipe(v.string(), v.transform(Date.parse), v.finite());
const optionalInstant = v.nullable(instant);
const degrees = (max: number) =>
  v.pipe(v.number(), v.minValue(-max), v.maxValue(max));
const minutes = (field: MinutesField) =>
  v.pipe(
    v.number(),
    v.check(value => areMinutesValid(field, value)),
  );
const wholeNumber = v.pipe(v.number(), v.integer());
const amount = v.pipe(v.number(), v.minValue(0));
const driveSec = v.pipe(wholeNumber, v.minValue(0));

const tripBasics = {
  id: v.string(),
  destinationName: v.string(),
  destinationAddress: v.string(),
  destLat: degrees(90),
  destLng: degrees(180),
  deadline: instant,
  bufferMin: minutes('bufferMin'),
  warningMin: minutes('warningMin'),
  hasAlarm: v.boolean(),
  driveSec,
  trafficComputedAt: optionalInstant,
  leaveAt: instant,
  readyAt: instant,
  createdVia: v.picklist(CREATED_VIA),
};

const runningBasics = {
  ...tripBasics,
  driveSource: v.picklist(DRIVE_SOURCES),
  originLat: degrees(90),
  originLng: degrees(180),
  originName: v.nullable(v.string()),
  estimatedFrom: v.nullable(
    v.object({ driveSec, distanceM: amount, outwardSec: amount }),
  ),
  readyAlertAt: optionalInstant,
  leaveAlertAt: optionalInstant,
  repeatedAlerts: v.array(v.picklist(PHASE_ALERT_KINDS)),
  reminderAt: optionalInstant,
  savedAt: instant,
  leaveShiftMin: wholeNumber,
  proximity: v.picklist(PROXIMITIES),
  hasBeenAway: v.boolean(),
  hasBeenFar: v.boolean(),
  activityStartedAt: optionalInstant,
  isActivityDismissed: v.boolean(),
};

export const runningTripSchema = v.variant('state', [
  v.object({ ...runningBasics, state: v.picklist(PHASES) }),
  v.object({
    ...runningBasics,
    state: v.literal('onMyWay'),
    departedAt: instant,
    isNoticed: v.boolean(),
    etaAt: instant,
  }),
]);

export const endedTripSchema = v.object({
  ...tripBasics,
  state: v.picklist(ENDINGS),
  etaAt: optionalInstant,
  endedAt: instant,
  outcomeMinutesEarly: v.nullable(wholeNumber),
});

export const scheduledAlertSchema = v.object({
  id: v.string(),
  tripId: v.string(),
  kind: v.picklist(ALERT_KINDS),
  fireAt: instant,
});

export const settingsSchema = v.object({
  defaultWarningMin: minutes('warningMin'),
  defaultBufferMin: minutes('bufferMin'),
  defaultHasAlarm: v.boolean(),
  preferredMapsApp: v.nullable(v.picklist(MAPS_APPS)),
  alwaysUsePreferred: v.boolean(),
  hasAskedForAlways: v.boolean(),
});

import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  AIRPORT,
  doNothing,
  inMinutes,
  LIVE_DRIVE,
  LONG_NAMED_PLACE,
  onTheWay,
  pastTrip,
  REGIONAL,
  tripDueIn,
  TWELVE_HOUR,
} from '../../../../.storybook/samples';
import type { Drive } from '../../../core/model';
import { TripHomeView } from './TripHomeScreen.view';

const meta = {
  title: 'Home',
  component: TripHomeView,
  args: {
    storageStatus: 'ready',
    trip: tripDueIn(90),
    failure: null,
    notices: [],
    isAlarmSet: false,
    regional: REGIONAL,
    isLocationOn: true,
    onAction: doNothing,
  },
} satisfies Meta<typeof TripHomeView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

const oldDrive = { ...LIVE_DRIVE, trafficComputedAt: inMinutes(-12) };
const estimate: Drive = { ...oldDrive, driveSource: 'estimate' };
const manualDrive: Drive = {
  ...LIVE_DRIVE,
  driveSec: 2100,
  driveSource: 'manual',
  trafficComputedAt: null,
};
const shortDrive = { ...LIVE_DRIVE, driveSec: 60 };
const waitingThere = (dueIn: number) =>
  ({
    ...tripDueIn(dueIn, AIRPORT, shortDrive),
    proximity: 'there',
    hasBeenAway: true,
  }) as const;
const returnTrip = {
  ...tripDueIn(90, AIRPORT, {
    ...LIVE_DRIVE,
    driveSec: 0,
    driveSource: 'here',
  }),
  createdVia: 'returnHere',
  proximity: 'there',
} as const;

export const NothingPlanned: ViewStory = { args: { trip: null } };
export const JustArrived: ViewStory = {
  args: { trip: null, lastTrip: pastTrip(1, 'arrived', 4, LONG_NAMED_PLACE) },
};
export const ArrivedUnseen: ViewStory = {
  args: {
    trip: null,
    lastTrip: { ...pastTrip(50, 'arrived'), outcomeMinutesEarly: null },
  },
};
export const StorageUnreadable: ViewStory = {
  args: { trip: null, storageStatus: 'unreadable' },
};
export const FromNewerVersion: ViewStory = {
  args: { trip: null, storageStatus: 'fromNewerVersion' },
};
export const Relax: ViewStory = {};
export const AlarmSet: ViewStory = {
  args: { isAlarmSet: true, trip: tripDueIn(800) },
};
export const DaysAhead: ViewStory = {
  args: {
    regional: TWELVE_HOUR,
    trip: tripDueIn(8600, LONG_NAMED_PLACE, {
      ...LIVE_DRIVE,
      driveSource: 'expected',
    }),
  },
};
export const MovedEarlier: ViewStory = {
  args: { trip: { ...tripDueIn(200), leaveShiftMin: -6 } },
};
export const GetReady: ViewStory = { args: { trip: tripDueIn(48.75) } };
export const LastSeconds: ViewStory = { args: { trip: tripDueIn(38.5) } };
export const LeaveNow: ViewStory = { args: { trip: tripDueIn(38) } };
export const Late: ViewStory = {
  args: { trip: tripDueIn(31, LONG_NAMED_PLACE) },
};
export const OnTheWay: ViewStory = {
  args: { trip: onTheWay(tripDueIn(44)) },
};
export const LateOnTheWay: ViewStory = {
  args: { regional: TWELVE_HOUR, trip: onTheWay(tripDueIn(31)) },
};
export const NoEta: ViewStory = {
  args: {
    failure: 'noPosition',
    trip: onTheWay(tripDueIn(30, AIRPORT, oldDrive), inMinutes(-12)),
  },
};
export const NearTheDestination: ViewStory = {
  args: { trip: { ...tripDueIn(20, AIRPORT, shortDrive), proximity: 'near' } },
};
export const WaitingThere: ViewStory = { args: { trip: waitingThere(45) } };
export const LastSeenThere: ViewStory = {
  args: { ...WaitingThere.args, failure: 'noPosition' },
};
export const ThereAfterTheDeadline: ViewStory = {
  args: { trip: waitingThere(-1) },
};
export const ReturnTrip: ViewStory = { args: { trip: returnTrip } };
export const EstimateInRelax: ViewStory = {
  args: {
    failure: 'offline',
    trip: { ...tripDueIn(90, AIRPORT, estimate), leaveShiftMin: -8 },
  },
};
export const EstimateWhenLate: ViewStory = {
  args: {
    failure: 'offline',
    regional: TWELVE_HOUR,
    trip: tripDueIn(31, AIRPORT, estimate),
  },
};
export const EstimateOnTheWay: ViewStory = {
  args: {
    failure: 'offline',
    trip: onTheWay(tripDueIn(44, AIRPORT, estimate)),
  },
};
export const HalfAnAnswer: ViewStory = { args: { failure: 'partial' } };
export const StaleTraffic: ViewStory = {
  args: { failure: 'offline', trip: tripDueIn(48, AIRPORT, oldDrive) },
};
export const NoRoute: ViewStory = {
  args: { failure: 'noRoute', trip: tripDueIn(90, AIRPORT, oldDrive) },
};
export const NoPosition: ViewStory = { args: { failure: 'noPosition' } };
export const ManualDrive: ViewStory = {
  args: { trip: tripDueIn(90, AIRPORT, manualDrive) },
};
export const ManualDriveWithoutLocation: ViewStory = {
  args: {
    ...ManualDrive.args,
    isLocationOn: false,
    notices: ['locationDenied'],
  },
};
export const NotificationsDenied: ViewStory = {
  args: { notices: ['notificationsDenied'] },
};
export const OnlyTheAlarm: ViewStory = {
  args: { notices: ['notificationsDeniedWithAlarm'] },
};
export const AlarmsDenied: ViewStory = { args: { notices: ['alarmsDenied'] } };
export const AlarmsUnavailable: ViewStory = {
  args: { notices: ['alarmsUnavailable'] },
};
export const AlarmRefused: ViewStory = { args: { notices: ['alarmRefused'] } };
export const AlarmTooNear: ViewStory = {
  args: { ...NearTheDestination.args, notices: ['alarmTooNear'] },
};
export const TimeSensitiveOff: ViewStory = {
  args: { notices: ['timeSensitiveOff'] },
};
export const LocationDenied: ViewStory = {
  args: { notices: ['locationDenied'] },
};
export const AlwaysDenied: ViewStory = {
  args: { notices: ['alwaysDenied', 'approximateLocation'] },
};
export const NeverAsked: ViewStory = {
  args: { notices: ['notificationsNotAsked', 'locationNotAsked'] },
};
export const PhoneErrors: ViewStory = {
  args: { notices: ['alertRefused', 'writeFailing', 'damagedRecords'] },
};
export const ConfirmCancel: ViewStory = {
  args: { actionToConfirm: 'cancel', trip: tripDueIn(90, LONG_NAMED_PLACE) },
};
export const ConfirmArrival: ViewStory = {
  args: { ...OnTheWay.args, actionToConfirm: 'arrive' },
};
export const ConfirmArrivalAtReturnSpot: ViewStory = {
  args: { trip: returnTrip, actionToConfirm: 'arrive' },
};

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
import { TripHomeView } from './TripHomeScreen.view';

const meta = {
  title: 'Home',
  component: TripHomeView,
  args: {
    storageStatus: 'ready',
    trip: tripDueIn(90),
    failure: null,
    notices: [],
    regional: REGIONAL,
    isConfirmingCancel: false,
    onAction: doNothing,
  },
} satisfies Meta<typeof TripHomeView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

const oldDrive = { ...LIVE_DRIVE, trafficComputedAt: inMinutes(-12) };

export const NothingPlanned: ViewStory = { args: { trip: null } };
export const JustArrived: ViewStory = {
  args: { trip: null, lastTrip: pastTrip(1, 'arrived', 4, LONG_NAMED_PLACE) },
};
export const StorageUnreadable: ViewStory = {
  args: { trip: null, storageStatus: 'unreadable' },
};
export const FromNewerVersion: ViewStory = {
  args: { trip: null, storageStatus: 'fromNewerVersion' },
};
export const Relax: ViewStory = {};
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
export const StaleTraffic: ViewStory = {
  args: { failure: 'offline', trip: tripDueIn(48, AIRPORT, oldDrive) },
};
export const NoRoute: ViewStory = {
  args: { failure: 'noRoute', trip: tripDueIn(90, AIRPORT, oldDrive) },
};
export const NoPosition: ViewStory = { args: { failure: 'noPosition' } };
export const ManualDrive: ViewStory = {
  args: {
    trip: tripDueIn(90, AIRPORT, {
      ...LIVE_DRIVE,
      driveSec: 2100,
      driveSource: 'manual',
      trafficComputedAt: null,
    }),
  },
};
export const NotificationsDenied: ViewStory = {
  args: { notices: ['notificationsDenied'] },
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
  args: { isConfirmingCancel: true, trip: tripDueIn(90, LONG_NAMED_PLACE) },
};

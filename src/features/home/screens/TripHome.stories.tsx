import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  AIRPORT,
  ignore,
  inMinutes,
  LIVE_DRIVE,
  LONG_NAMED,
  NOW,
  pastTrip,
  REGIONAL,
  tripDueIn,
  TWELVE_HOUR,
} from '../../../../.storybook/samples';
import { departedTrip } from '../../../core/trip';
import { TripHomeView } from './TripHome.view';

const meta = {
  title: 'Home',
  component: TripHomeView,
  args: {
    storageStatus: 'ready',
    trip: tripDueIn(90),
    failure: null,
    notices: [],
    regional: REGIONAL,
    isAskingToCancel: false,
    onAction: ignore,
  },
} satisfies Meta<typeof TripHomeView>;

export default meta;
type Scene = StoryObj<typeof meta>;

const oldDrive = { ...LIVE_DRIVE, trafficComputedAt: inMinutes(-12) };

export const NothingPlanned: Scene = { args: { trip: null } };
export const JustArrived: Scene = {
  args: { trip: null, lastTrip: pastTrip(1, 'arrived', 4, LONG_NAMED) },
};
export const StorageUnreadable: Scene = {
  args: { trip: null, storageStatus: 'unreadable' },
};
export const FromNewerVersion: Scene = {
  args: { trip: null, storageStatus: 'fromNewerVersion' },
};
export const Relax: Scene = {};
export const DaysAhead: Scene = {
  args: {
    regional: TWELVE_HOUR,
    trip: tripDueIn(8600, LONG_NAMED, {
      ...LIVE_DRIVE,
      driveSource: 'expected',
    }),
  },
};
export const MovedEarlier: Scene = {
  args: { trip: { ...tripDueIn(200), savedLeaveAt: inMinutes(168) } },
};
export const GetReady: Scene = { args: { trip: tripDueIn(48.75) } };
export const LastSeconds: Scene = { args: { trip: tripDueIn(38.5) } };
export const LeaveNow: Scene = { args: { trip: tripDueIn(38) } };
export const Late: Scene = { args: { trip: tripDueIn(31, LONG_NAMED) } };
export const OnTheWay: Scene = {
  args: { trip: departedTrip(tripDueIn(44), NOW) },
};
export const LateOnTheWay: Scene = {
  args: { regional: TWELVE_HOUR, trip: departedTrip(tripDueIn(31), NOW) },
};
export const StaleTraffic: Scene = {
  args: { failure: 'offline', trip: tripDueIn(48, AIRPORT, oldDrive) },
};
export const NoRoute: Scene = {
  args: { failure: 'noRoute', trip: tripDueIn(90, AIRPORT, oldDrive) },
};
export const NoPosition: Scene = { args: { failure: 'noPosition' } };
export const ManualDrive: Scene = {
  args: {
    trip: tripDueIn(90, AIRPORT, {
      driveSec: 2100,
      driveSource: 'manual',
      trafficComputedAt: null,
    }),
  },
};
export const NotificationsDenied: Scene = {
  args: { notices: ['notificationsDenied'] },
};
export const TimeSensitiveOff: Scene = {
  args: { notices: ['timeSensitiveOff'] },
};
export const LocationDenied: Scene = { args: { notices: ['locationDenied'] } };
export const AlwaysDenied: Scene = {
  args: { notices: ['alwaysDenied', 'approximateLocation'] },
};
export const NeverAsked: Scene = {
  args: { notices: ['notificationsNotAsked', 'locationNotAsked'] },
};
export const PhoneFaults: Scene = {
  args: { notices: ['alertRefused', 'writeFailing', 'damagedRecords'] },
};
export const AskingToCancel: Scene = {
  args: { isAskingToCancel: true, trip: tripDueIn(90, LONG_NAMED) },
};

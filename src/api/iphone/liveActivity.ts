import type { ActivityState } from '../../core/model';
import type { LiveActivity } from '../ports';
import NativePhone from './specs/NativePhone';

// ActivityKit refuses a state over 4 KB, and only the name can grow.
const MAX_NAME_LENGTH = 120;

const asJson = (state: ActivityState) =>
  JSON.stringify({
    ...state,
    destinationName: Array.from(state.destinationName)
      .slice(0, MAX_NAME_LENGTH)
      .join(''),
  });

export const liveActivity: LiveActivity = {
  runningTripId: async () =>
    (await NativePhone.runningActivityTripId()) ?? null,
  start: (tripId, state) => NativePhone.startActivity(tripId, asJson(state)),
  update: state => NativePhone.updateActivity(asJson(state)),
  end: () => NativePhone.endActivities(),
};

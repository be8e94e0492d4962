import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  doNothing,
  LONG_NAMED_PLACE,
  pastTrip,
  PLACES,
  REGIONAL,
} from '../../../../.storybook/samples';
import { HistoryView } from './HistoryScreen.view';

const meta = {
  title: 'History',
  component: HistoryView,
  args: {
    trips: [],
    regional: REGIONAL,
    isWriteFailing: false,
    onRepeat: doNothing,
    onDelete: doNothing,
    onNewTrip: doNothing,
    onBack: doNothing,
  },
} satisfies Meta<typeof HistoryView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

export const NoTrips: ViewStory = {};
export const EveryOutcome: ViewStory = {
  args: {
    trips: [
      pastTrip(100, 'arrived', 4),
      pastTrip(1500, 'arrived', -7, LONG_NAMED_PLACE),
      pastTrip(4000, 'cancelled', 0, PLACES[2]),
      pastTrip(20000, 'expired', 0, PLACES[3]),
    ],
  },
};

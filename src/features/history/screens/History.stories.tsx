import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  ignore,
  LONG_NAMED,
  pastTrip,
  PLACES,
  REGIONAL,
} from '../../../../.storybook/samples';
import { HistoryView } from './History.view';

const meta = {
  title: 'History',
  component: HistoryView,
  args: {
    trips: [],
    regional: REGIONAL,
    isWriteFailing: false,
    onRepeat: ignore,
    onDelete: ignore,
    onNewTrip: ignore,
    onBack: ignore,
  },
} satisfies Meta<typeof HistoryView>;

export default meta;
type Scene = StoryObj<typeof meta>;

export const NoTrips: Scene = {};
export const EveryOutcome: Scene = {
  args: {
    trips: [
      pastTrip(100, 'arrived', 4),
      pastTrip(1500, 'arrived', -7, LONG_NAMED),
      pastTrip(4000, 'cancelled', 0, PLACES[2]),
      pastTrip(20000, 'expired', 0, PLACES[3]),
    ],
  },
};

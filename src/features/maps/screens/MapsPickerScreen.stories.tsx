import type { Meta, StoryObj } from '@storybook/react-vite';
import { doNothing, LONG_NAMED_PLACE } from '../../../../.storybook/samples';
import { MAPS_APPS } from '../../../core/model';
import { MapsPickerView } from './MapsPickerScreen.view';

const meta = {
  title: 'Maps picker',
  component: MapsPickerView,
  args: {
    destinationName: LONG_NAMED_PLACE.name,
    apps: [...MAPS_APPS],
    isAlways: false,
    onToggleAlways: doNothing,
    onChoose: doNothing,
    onBack: doNothing,
  },
} satisfies Meta<typeof MapsPickerView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

export const EveryApp: ViewStory = {};
export const LinkFailed: ViewStory = {
  args: { apps: ['apple', 'waze'], failedApp: 'waze', isAlways: true },
};

import type { Meta, StoryObj } from '@storybook/react-vite';
import { ignore, LONG_NAMED } from '../../../../.storybook/samples';
import { MAPS_APPS } from '../../../core/model';
import { MapsPickerView } from './MapsPicker.view';

const meta = {
  title: 'Maps picker',
  component: MapsPickerView,
  args: {
    destinationName: LONG_NAMED.name,
    apps: [...MAPS_APPS],
    isAlways: false,
    onToggleAlways: ignore,
    onChoose: ignore,
    onBack: ignore,
  },
} satisfies Meta<typeof MapsPickerView>;

export default meta;
type Scene = StoryObj<typeof meta>;

export const EveryApp: Scene = {};
export const LinkFailed: Scene = {
  args: { apps: ['apple', 'waze'], failedApp: 'waze', isAlways: true },
};

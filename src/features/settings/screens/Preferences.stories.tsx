import type { Meta, StoryObj } from '@storybook/react-vite';
import { ignore, minutesEntry } from '../../../../.storybook/samples';
import { PreferencesView } from './Preferences.view';

const erasing = { isAsking: false, onAsk: ignore, onErase: ignore };

const meta = {
  title: 'Settings',
  component: PreferencesView,
  args: {
    warning: minutesEntry('15'),
    buffer: minutesEntry('0'),
    maps: { apps: ['apple', 'waze'], chosen: null, onChoose: ignore },
    permissionStatus: {
      location: 'always',
      isLocationPrecise: true,
      notifications: 'granted',
      isTimeSensitiveOn: true,
    },
    erasing,
    isWriteFailing: false,
    onAskPermissions: ignore,
    onOpenSystemSettings: ignore,
    onBack: ignore,
  },
} satisfies Meta<typeof PreferencesView>;

export default meta;
type Scene = StoryObj<typeof meta>;

export const AllIsWell: Scene = {};
export const WithProblems: Scene = {
  args: {
    buffer: minutesEntry('150', true),
    permissionStatus: {
      location: 'whileInUse',
      isLocationPrecise: false,
      notifications: 'denied',
      isTimeSensitiveOn: false,
    },
    isWriteFailing: true,
  },
};
export const NothingAskedYet: Scene = {
  args: {
    permissionStatus: {
      location: 'notAsked',
      isLocationPrecise: true,
      notifications: 'notAsked',
      isTimeSensitiveOn: false,
    },
  },
};
export const AskingToErase: Scene = {
  args: { erasing: { ...erasing, isAsking: true } },
};

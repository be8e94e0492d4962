import type { Meta, StoryObj } from '@storybook/react-vite';
import { doNothing, minutesInput } from '../../../../.storybook/samples';
import { SettingsView } from './SettingsScreen.view';

const deleteHistory = {
  status: 'idle',
  onPress: doNothing,
  onConfirm: doNothing,
  onCancel: doNothing,
} as const;

const alarm = {
  isOn: false,
  isRefused: false,
  onChange: doNothing,
  onOpenSystemSettings: doNothing,
};

const meta = {
  title: 'Settings',
  component: SettingsView,
  args: {
    warning: minutesInput('15'),
    buffer: minutesInput('0'),
    alarm,
    maps: { apps: ['apple', 'waze'], selected: null, onChoose: doNothing },
    permissionStatus: {
      location: 'always',
      isLocationPrecise: true,
      notifications: 'granted',
      alarms: 'granted',
      isTimeSensitiveOn: true,
    },
    hasOpenPermissions: false,
    deleteHistory,
    isWriteFailing: false,
    onRequestPermissions: doNothing,
    onOpenSystemSettings: doNothing,
    onOpenPrivacy: doNothing,
    onBack: doNothing,
  },
} satisfies Meta<typeof SettingsView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

export const AllGranted: ViewStory = {};
export const WithProblems: ViewStory = {
  args: {
    buffer: minutesInput('150', true),
    alarm: { ...alarm, isOn: true, isRefused: true },
    permissionStatus: {
      location: 'whileInUse',
      isLocationPrecise: false,
      notifications: 'denied',
      alarms: 'denied',
      isTimeSensitiveOn: false,
    },
    isWriteFailing: true,
  },
};
export const NothingAskedYet: ViewStory = {
  args: {
    permissionStatus: {
      location: 'notAsked',
      isLocationPrecise: true,
      notifications: 'notAsked',
      alarms: 'notAsked',
      isTimeSensitiveOn: false,
    },
    hasOpenPermissions: true,
  },
};
export const ConfirmDelete: ViewStory = {
  args: { deleteHistory: { ...deleteHistory, status: 'confirming' } },
};
export const HistoryDeleted: ViewStory = {
  args: { deleteHistory: { ...deleteHistory, status: 'deleted' } },
};
export const DeleteFailed: ViewStory = {
  args: {
    deleteHistory: { ...deleteHistory, status: 'failed' },
    isWriteFailing: true,
  },
};

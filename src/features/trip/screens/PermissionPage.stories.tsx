import type { Meta, StoryObj } from '@storybook/react-vite';
import { doNothing } from '../../../../.storybook/samples';
import { PermissionPageView } from './PermissionPage.view';

const meta = {
  title: 'Permissions',
  component: PermissionPageView,
  args: {
    step: 'whileInUse',
    isBusy: false,
    onContinue: doNothing,
  },
} satisfies Meta<typeof PermissionPageView>;

export default meta;
type ViewStory = StoryObj<typeof meta>;

export const WhileInUse: ViewStory = {};
export const Always: ViewStory = { args: { step: 'always' } };
export const Notifications: ViewStory = { args: { step: 'notifications' } };
export const Alarms: ViewStory = { args: { step: 'alarms' } };

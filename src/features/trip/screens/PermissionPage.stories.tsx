import type { Meta, StoryObj } from '@storybook/react-vite';
import { ignore } from '../../../../.storybook/samples';
import { PermissionPageView } from './PermissionPage.view';

const meta = {
  title: 'Permissions',
  component: PermissionPageView,
  args: {
    step: 'whileInUse',
    isBusy: false,
    onContinue: ignore,
    onBack: ignore,
  },
} satisfies Meta<typeof PermissionPageView>;

export default meta;
type Scene = StoryObj<typeof meta>;

export const WhileInUse: Scene = {};
export const Always: Scene = { args: { step: 'always' } };
export const Notifications: Scene = { args: { step: 'notifications' } };

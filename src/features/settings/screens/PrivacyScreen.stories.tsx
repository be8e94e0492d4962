import type { Meta, StoryObj } from '@storybook/react-vite';
import { doNothing } from '../../../../.storybook/samples';
import { PrivacyView } from './PrivacyScreen.view';

const meta = {
  title: 'Privacy',
  component: PrivacyView,
  args: { onBack: doNothing },
} satisfies Meta<typeof PrivacyView>;

export default meta;

export const WholePage: StoryObj<typeof meta> = {};

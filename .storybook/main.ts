import type { StorybookConfig } from '@storybook/react-vite';
import { mergeConfig } from 'vite';
import { reactNativeWeb } from '../preview/webPlugins.mts';

const config: StorybookConfig = {
  stories: ['../src/**/*.stories.tsx'],
  framework: '@storybook/react-vite',
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: base => mergeConfig(base, reactNativeWeb()),
};

export default config;

import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const plugins = ['react-native-worklets/plugin'];

/** The dev server pre-bundles the swipe row without Babel, which its worklets need. */
const swipeWorklets: Plugin = {
  name: 'swipe-worklets',
  async transform(source, filename) {
    if (!filename.includes('ReanimatedSwipeable')) return null;
    const parserOpts = { plugins: ['jsx' as const] };
    const result = await transformAsync(source, {
      filename,
      plugins,
      parserOpts,
      babelrc: false,
      configFile: false,
    });
    return result?.code;
  },
};

/** What the demo and Storybook both need to run React Native in a browser. */
export const reactNativeWeb = (): InlineConfig => ({
  plugins: [rnw({ babel: { plugins } })],
  optimizeDeps: { rolldownOptions: { plugins: [swipeWorklets] } },
});

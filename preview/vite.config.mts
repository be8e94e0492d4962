import { defineConfig } from 'vite';
import { reactNativeWeb } from './webPlugins.mts';

export default defineConfig({
  ...reactNativeWeb(),
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  build: { outDir: '../build/demo', emptyOutDir: true },
  server: { host: '127.0.0.1' },
});

import { AppState } from 'react-native';
import type { Lifecycle } from '../ports';
import NativePhone from './specs/NativePhone';

let backgroundTasks = 0;

export const lifecycle: Lifecycle = {
  // Inactive is on screen, under a prompt or Siri. A launch by Siri or by a
  // move reports background, and so may a normal one until its scene is active.
  isForeground: () =>
    AppState.currentState === 'active' || AppState.currentState === 'inactive',

  onChange(listener) {
    let previous = AppState.currentState;
    const subscription = AppState.addEventListener('change', state => {
      // After a background launch, React Native repeats background on the way in.
      const isLeaving = state === 'background' && previous !== 'background';
      previous = state;
      if (state === 'active' || isLeaving) {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },

  beginBackgroundTask() {
    const name = `task ${++backgroundTasks}`;
    NativePhone.beginBackgroundTask(name);
    return () => NativePhone.endBackgroundTask(name);
  },
};

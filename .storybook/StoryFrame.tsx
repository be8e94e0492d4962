import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TimeSourceContext } from '../src/components/ticking';
import { NOW } from './samples';

const stoppedClock = { now: () => NOW, onTick: () => () => {} };
const insets = { top: 20, bottom: 0, left: 0, right: 0 };

export function StoryFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={insets}>
        <TimeSourceContext value={stoppedClock}>{children}</TimeSourceContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ClockContext } from '../src/components/clock';
import { NOW } from './samples';

const stoppedClock = { now: () => NOW, onTick: () => () => {} };
const insets = { top: 20, bottom: 0, left: 0, right: 0 };

export function StoryFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={insets}>
        <ClockContext value={stoppedClock}>{children}</ClockContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

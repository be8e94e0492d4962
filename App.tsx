import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenStack } from './src/navigation/ScreenStack';
import type { Runtime } from './src/runtime';
import { RuntimeMirror } from './src/store';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <RuntimeMirror runtime={runtime}>
          <ScreenStack />
        </RuntimeMirror>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { History } from '../features/history/screens/History';
import { TripHome } from '../features/home/screens/TripHome';
import { MapsPicker } from '../features/maps/screens/MapsPicker';
import type { RouteParams } from '../features/routes';
import { Preferences } from '../features/settings/screens/Preferences';
import { TripForm } from '../features/trip/screens/TripForm';

const Stack = createNativeStackNavigator<RouteParams>();

export function ScreenStack() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={TripHome} />
        <Stack.Screen name="TripForm" component={TripForm} />
        <Stack.Screen name="MapsPicker" component={MapsPicker} />
        <Stack.Screen name="History" component={History} />
        <Stack.Screen name="Settings" component={Preferences} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { History } from '../features/history/screens/History';
import { TripHome } from '../features/home/screens/TripHome';
import { MapsPicker } from '../features/maps/screens/MapsPicker';
import type { RouteParams } from '../features/routes';
import { Preferences } from '../features/settings/screens/Preferences';
import { TripForm } from '../features/trip/screens/TripForm';

const Routes = createNativeStackNavigator<RouteParams>();

export function ScreenStack() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Routes.Navigator screenOptions={{ headerShown: false }}>
        <Routes.Screen name="Home" component={TripHome} />
        <Routes.Screen name="TripForm" component={TripForm} />
        <Routes.Screen name="MapsPicker" component={MapsPicker} />
        <Routes.Screen name="History" component={History} />
        <Routes.Screen name="Settings" component={Preferences} />
      </Routes.Navigator>
    </NavigationContainer>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HistoryScreen } from '../features/history/screens/HistoryScreen';
import { TripHomeScreen } from '../features/home/screens/TripHomeScreen';
import { MapsPickerScreen } from '../features/maps/screens/MapsPickerScreen';
import type { RouteParams } from '../features/routes';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TripFormScreen } from '../features/trip/screens/TripFormScreen';

const Routes = createNativeStackNavigator<RouteParams>();

export function RootNavigator() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Routes.Navigator screenOptions={{ headerShown: false }}>
        <Routes.Screen name="Home" component={TripHomeScreen} />
        <Routes.Screen name="TripForm" component={TripFormScreen} />
        <Routes.Screen name="MapsPicker" component={MapsPickerScreen} />
        <Routes.Screen name="History" component={HistoryScreen} />
        <Routes.Screen name="Settings" component={SettingsScreen} />
        <Routes.Screen name="Privacy" component={PrivacyScreen} />
      </Routes.Navigator>
    </NavigationContainer>
  );
}

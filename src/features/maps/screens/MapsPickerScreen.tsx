import { useEffect, useState } from 'react';
import type { MapsApp } from '../../../core/model';
import { destinationOf } from '../../../core/trip';
import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import { useInstalledMapsApps } from '../../shared/useInstalledMapsApps';
import { MapsPickerView } from './MapsPickerScreen.view';

export function MapsPickerScreen({
  navigation,
  route,
}: RouteProps<'MapsPicker'>) {
  const commands = useCommands();
  const trip = useRuntimeState('trip');
  const apps = useInstalledMapsApps();
  const [isAlways, setAlways] = useState(false);
  const [failedApp, setFailedApp] = useState(route.params.failedApp);

  useEffect(() => {
    if (!trip) navigation.popTo('Home');
  }, [navigation, trip]);
  if (!trip) return null;
  const destination = destinationOf(trip);

  async function choose(app: MapsApp) {
    if (!(await commands.openDirections(app, destination)))
      return setFailedApp(app);
    if (isAlways) void commands.preferMapsApp(app);
    navigation.popTo('Home');
  }

  return (
    <MapsPickerView
      destinationName={destination.name}
      apps={apps}
      failedApp={failedApp}
      isAlways={isAlways}
      onToggleAlways={() => setAlways(!isAlways)}
      onChoose={choose}
      onBack={navigation.goBack}
    />
  );
}

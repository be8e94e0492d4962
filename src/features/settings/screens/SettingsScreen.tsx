import { preferredMapsApp } from '../../../core/mapsApps';
import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import { useInstalledMapsApps } from '../../shared/useInstalledMapsApps';
import { useDefaultMinutes } from '../hooks/useDefaultMinutes';
import { useDeleteHistory } from '../hooks/useDeleteHistory';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const commands = useCommands();
  const settings = useRuntimeState('settings');
  const apps = useInstalledMapsApps();

  return (
    <SettingsView
      warning={useDefaultMinutes('warningMin', 'defaultWarningMin')}
      buffer={useDefaultMinutes('bufferMin', 'defaultBufferMin')}
      maps={{
        apps,
        selected: preferredMapsApp(settings, apps),
        onChoose: commands.preferMapsApp,
      }}
      permissionStatus={useRuntimeState('permissionStatus')}
      deleteHistory={useDeleteHistory()}
      isWriteFailing={useRuntimeState('isWriteFailing')}
      onRequestPermissions={commands.requestOpenPermissions}
      onOpenSystemSettings={commands.openSystemSettings}
      onOpenPrivacy={() => navigation.navigate('Privacy')}
      onBack={navigation.goBack}
    />
  );
}

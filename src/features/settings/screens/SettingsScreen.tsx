import { preferredMapsApp } from '../../../core/mapsApps';
import { openPermissionStep } from '../../../core/permissions';
import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import { useInstalledMapsApps } from '../../shared/useInstalledMapsApps';
import { useAlarmSwitch } from '../../shared/useAlarmSwitch';
import { useDefaultMinutes } from '../hooks/useDefaultMinutes';
import { useDeleteHistory } from '../hooks/useDeleteHistory';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const commands = useCommands();
  const settings = useRuntimeState('settings');
  const permissionStatus = useRuntimeState('permissionStatus');
  const trip = useRuntimeState('trip');
  const apps = useInstalledMapsApps();
  const alarm = useAlarmSwitch(settings.defaultHasAlarm, defaultHasAlarm =>
    commands.changeSettings({ defaultHasAlarm }),
  );

  return (
    <SettingsView
      warning={useDefaultMinutes('warningMin', 'defaultWarningMin')}
      buffer={useDefaultMinutes('bufferMin', 'defaultBufferMin')}
      alarm={alarm}
      maps={{
        apps,
        selected: preferredMapsApp(settings, apps),
        onChoose: commands.preferMapsApp,
      }}
      permissionStatus={permissionStatus}
      hasOpenPermissions={
        openPermissionStep(permissionStatus, settings, trip) !== null
      }
      deleteHistory={useDeleteHistory()}
      isWriteFailing={useRuntimeState('isWriteFailing')}
      onRequestPermissions={commands.requestOpenPermissions}
      onOpenSystemSettings={commands.openSystemSettings}
      onOpenPrivacy={() => navigation.navigate('Privacy')}
      onBack={navigation.goBack}
    />
  );
}

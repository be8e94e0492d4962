import { useState } from 'react';
import {
  areMinutesValid,
  type MinutesField,
  parseMinutes,
} from '../../../core/validation';
import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import type { MinutesInputState } from '../../shared/MinutesInput';
import { useInstalledMapsApps } from '../../shared/useInstalledMapsApps';
import { SettingsView } from './SettingsScreen.view';

function useDefaultMinutes(
  field: MinutesField,
  setting: 'defaultWarningMin' | 'defaultBufferMin',
): MinutesInputState {
  const commands = useCommands();
  const [initialMinutes] = useState(useRuntimeState('settings')[setting]);
  const [text, setText] = useState(String(initialMinutes));
  return {
    text,
    isInvalid: !areMinutesValid(field, parseMinutes(text)),
    onChange(typed) {
      setText(typed);
      const minutes = parseMinutes(typed);
      // Typing 150 passes through 15, which must not be what stays.
      void commands.changeSettings({
        [setting]: areMinutesValid(field, minutes) ? minutes : initialMinutes,
      });
    },
  };
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const commands = useCommands();
  const { preferredMapsApp, alwaysUsePreferred } = useRuntimeState('settings');
  const apps = useInstalledMapsApps();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <SettingsView
      warning={useDefaultMinutes('warningMin', 'defaultWarningMin')}
      buffer={useDefaultMinutes('bufferMin', 'defaultBufferMin')}
      maps={{
        apps,
        selected:
          apps.find(app => alwaysUsePreferred && app === preferredMapsApp) ??
          null,
        onChoose: app =>
          commands.changeSettings({
            preferredMapsApp: app,
            alwaysUsePreferred: app !== null,
          }),
      }}
      permissionStatus={useRuntimeState('permissionStatus')}
      deleteHistory={{
        isConfirming,
        onConfirmingChange: setConfirming,
        onConfirm() {
          setConfirming(false);
          void commands.deleteAllHistory();
        },
      }}
      isWriteFailing={useRuntimeState('isWriteFailing')}
      onRequestPermissions={commands.requestOpenPermissions}
      onOpenSystemSettings={commands.openSystemSettings}
      onBack={navigation.goBack}
    />
  );
}

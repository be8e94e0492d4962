import { useState } from 'react';
import {
  areMinutesValid,
  type MinutesField,
  parseMinutes,
} from '../../../core/validation';
import { useCommands, useMirror } from '../../../store';
import type { RouteProps } from '../../routes';
import type { MinutesEntry } from '../../shared/MinutesInput';
import { useInstalledMapsApps } from '../../shared/useInstalledMapsApps';
import { PreferencesView } from './Preferences.view';

function useDefaultMinutes(
  field: MinutesField,
  setting: 'defaultWarningMin' | 'defaultBufferMin',
): MinutesEntry {
  const commands = useCommands();
  const [onOpening] = useState(useMirror('settings')[setting]);
  const [text, setText] = useState(String(onOpening));
  return {
    text,
    isFaulty: !areMinutesValid(field, parseMinutes(text)),
    onChange(typed) {
      setText(typed);
      const minutes = parseMinutes(typed);
      // Typing 150 passes through 15, which must not be what stays.
      void commands.changeSettings({
        [setting]: areMinutesValid(field, minutes) ? minutes : onOpening,
      });
    },
  };
}

export function Preferences({ navigation }: RouteProps<'Settings'>) {
  const commands = useCommands();
  const { preferredMapsApp, alwaysUsePreferred } = useMirror('settings');
  const apps = useInstalledMapsApps();
  const [isAsking, setAsking] = useState(false);

  return (
    <PreferencesView
      warning={useDefaultMinutes('warningMin', 'defaultWarningMin')}
      buffer={useDefaultMinutes('bufferMin', 'defaultBufferMin')}
      maps={{
        apps,
        chosen:
          apps.find(app => alwaysUsePreferred && app === preferredMapsApp) ??
          null,
        onChoose: app =>
          commands.changeSettings({
            preferredMapsApp: app,
            alwaysUsePreferred: app !== null,
          }),
      }}
      permissionStatus={useMirror('permissionStatus')}
      erasing={{
        isAsking,
        onAsk: setAsking,
        onErase() {
          setAsking(false);
          void commands.deleteAllHistory();
        },
      }}
      isWriteFailing={useMirror('isWriteFailing')}
      onAskPermissions={commands.requestOpenPermissions}
      onOpenSystemSettings={commands.openSystemSettings}
      onBack={navigation.goBack}
    />
  );
}

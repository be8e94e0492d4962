import { useCommands, useRuntimeState } from '../../store';
import type { AlarmSwitchProps } from './AlarmSwitch';

/** Undefined on an iOS without alarms. Consent is asked on switching on, so that a refusal shows at once. */
export function useAlarmSwitch(
  isOn: boolean,
  setOn: (isOn: boolean) => void,
): AlarmSwitchProps | undefined {
  const commands = useCommands();
  const alarms = useRuntimeState('permissionStatus')?.alarms ?? 'unavailable';
  if (alarms === 'unavailable') return undefined;
  return {
    isOn,
    isRefused: alarms === 'denied',
    onOpenSystemSettings: commands.openSystemSettings,
    onChange(next) {
      setOn(next);
      if (next && alarms === 'notAsked')
        void commands.requestPermission('alarms');
    },
  };
}

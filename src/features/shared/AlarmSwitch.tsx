import { Banner, SwitchRow } from '../../components/ui';

export interface AlarmSwitchProps {
  isOn: boolean;
  isRefused: boolean;
  onChange(isOn: boolean): void;
  onOpenSystemSettings(): void;
}

export function AlarmSwitch({
  isOn,
  isRefused,
  onChange,
  onOpenSystemSettings,
}: AlarmSwitchProps) {
  return (
    <>
      <SwitchRow
        label="Ring as an alarm"
        hint="Sounds even on a muted iPhone"
        isOn={isOn}
        onChange={onChange}
      />
      {isOn && isRefused && (
        <Banner
          variant="warning"
          icon="bellOff"
          text="Alarms aren't allowed, so none will ring."
          action={{ label: 'Open Settings', onPress: onOpenSystemSettings }}
        />
      )}
    </>
  );
}

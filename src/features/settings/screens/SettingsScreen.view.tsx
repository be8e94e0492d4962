import {
  AppButton,
  AppText,
  OptionRow,
  Screen,
  ScreenHeader,
  Surface,
} from '../../../components/ui';
import { MAPS_APP_NAMES } from '../../../core/mapsApps';
import type { MapsApp, PermissionStatus } from '../../../core/model';
import {
  MinutesInput,
  type MinutesInputState,
} from '../../shared/MinutesInput';
import { WriteFailureNotice } from '../../shared/WriteFailureNotice';
import { AlarmSwitch, type AlarmSwitchProps } from '../../shared/AlarmSwitch';
import {
  DeleteHistory,
  type DeleteHistoryProps,
} from '../components/DeleteHistory';
import { PermissionRows } from '../components/PermissionRows';
import { styles } from './SettingsScreen.styles';

interface SettingsViewProps {
  warning: MinutesInputState;
  buffer: MinutesInputState;
  /** Only on an iOS with alarms. */
  alarm?: AlarmSwitchProps;
  maps: {
    apps: MapsApp[];
    selected: MapsApp | null;
    onChoose(app: MapsApp | null): void;
  };
  permissionStatus: PermissionStatus | null;
  hasOpenPermissions: boolean;
  deleteHistory: DeleteHistoryProps;
  isWriteFailing: boolean;
  onRequestPermissions(): void;
  onOpenSystemSettings(): void;
  onOpenPrivacy(): void;
  onBack(): void;
}

const Heading = ({ children }: { children: string }) => (
  <AppText variant="heading" role="heading">
    {children}
  </AppText>
);

export function SettingsView(props: SettingsViewProps) {
  const {
    warning,
    buffer,
    alarm,
    maps,
    permissionStatus,
    hasOpenPermissions,
    deleteHistory,
    isWriteFailing,
    onRequestPermissions,
    onOpenSystemSettings,
    onOpenPrivacy,
    onBack,
  } = props;
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={onBack} />}>
      {isWriteFailing && <WriteFailureNotice />}
      <Surface>
        <Heading>New trips</Heading>
        <MinutesInput
          field="warningMin"
          label="Default warning (min)"
          input={warning}
        />
        <MinutesInput
          field="bufferMin"
          label="Default buffer (min)"
          input={buffer}
        />
        {alarm && <AlarmSwitch {...alarm} />}
      </Surface>
      <Surface style={styles.choices}>
        <Heading>Maps app</Heading>
        {[null, ...maps.apps].map(app => (
          <OptionRow
            key={app ?? 'ask'}
            label={app ? MAPS_APP_NAMES[app] : 'Ask each time'}
            role="radio"
            isChecked={app === maps.selected}
            onPress={() => maps.onChoose(app)}
          />
        ))}
      </Surface>
      <Surface>
        <Heading>Permissions</Heading>
        {permissionStatus && (
          <PermissionRows permissionStatus={permissionStatus} />
        )}
        {/* iOS lists a permission in its own settings only once it has been asked for. */}
        {hasOpenPermissions && (
          <AppButton
            label="Ask for permission"
            onPress={onRequestPermissions}
          />
        )}
        <AppButton
          label="Open iPhone Settings"
          variant="secondary"
          onPress={onOpenSystemSettings}
        />
      </Surface>
      <AppButton label="Privacy" variant="secondary" onPress={onOpenPrivacy} />
      <DeleteHistory {...deleteHistory} />
    </Screen>
  );
}

import {
  AppButton,
  AppText,
  ConfirmSheet,
  OptionRow,
  Screen,
  ScreenHeader,
  Surface,
} from '../../../components/ui';
import { MAPS_APP_NAMES } from '../../../core/mapsApps';
import type { MapsApp, PermissionStatus } from '../../../core/model';
import { nextPermissionStep } from '../../../core/permissions';
import {
  MinutesInput,
  type MinutesInputState,
} from '../../shared/MinutesInput';
import { WriteFailureNotice } from '../../shared/WriteFailureNotice';
import { PermissionRows } from '../components/PermissionRows';
import { styles } from './SettingsScreen.styles';

interface SettingsViewProps {
  warning: MinutesInputState;
  buffer: MinutesInputState;
  maps: {
    apps: MapsApp[];
    selected: MapsApp | null;
    onChoose(app: MapsApp | null): void;
  };
  permissionStatus: PermissionStatus | null;
  deleteHistory: {
    isConfirming: boolean;
    onConfirmingChange(isConfirming: boolean): void;
    onConfirm(): void;
  };
  isWriteFailing: boolean;
  onRequestPermissions(): void;
  onOpenSystemSettings(): void;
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
    maps,
    permissionStatus,
    deleteHistory,
    isWriteFailing,
    onRequestPermissions,
    onOpenSystemSettings,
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
        {permissionStatus &&
          nextPermissionStep(
            permissionStatus,
            { hasAskedForAlways: true, hasAlarm: false },
            [],
          ) && (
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
      <AppButton
        label="Delete all history"
        icon="trash"
        variant="destructive"
        onPress={() => deleteHistory.onConfirmingChange(true)}
      />
      {deleteHistory.isConfirming && (
        <ConfirmSheet
          title="Delete all history?"
          message="Every past trip is removed for good. A running trip carries on."
          confirmLabel="Delete"
          cancelLabel="Keep history"
          onConfirm={deleteHistory.onConfirm}
          onCancel={() => deleteHistory.onConfirmingChange(false)}
        />
      )}
    </Screen>
  );
}

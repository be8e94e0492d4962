import {
  ActionButton,
  ChoiceRow,
  ConfirmPanel,
  PageFrame,
  Paper,
  TitleBar,
  Words,
} from '../../../components/ui';
import { MAPS_APP_NAMES } from '../../../core/mapsApps';
import type { PermissionStatus, MapsApp } from '../../../core/model';
import { nextPermissionStep } from '../../../core/permissions';
import { type MinutesEntry, MinutesInput } from '../../shared/MinutesInput';
import { WriteFailureNotice } from '../../shared/WriteFailureNotice';
import { GrantRows } from '../components/GrantRows';
import { styles } from './Preferences.styles';

interface PreferencesViewProps {
  warning: MinutesEntry;
  buffer: MinutesEntry;
  maps: {
    apps: MapsApp[];
    chosen: MapsApp | null;
    onChoose(app: MapsApp | null): void;
  };
  permissionStatus: PermissionStatus | null;
  erasing: {
    isAsking: boolean;
    onAsk(isAsking: boolean): void;
    onErase(): void;
  };
  isWriteFailing: boolean;
  onAskPermissions(): void;
  onOpenSystemSettings(): void;
  onBack(): void;
}

const Heading = ({ children }: { children: string }) => (
  <Words as="heading" role="heading">
    {children}
  </Words>
);

export function PreferencesView(props: PreferencesViewProps) {
  const {
    warning,
    buffer,
    maps,
    permissionStatus,
    erasing,
    isWriteFailing,
    onAskPermissions,
    onOpenSystemSettings,
    onBack,
  } = props;
  return (
    <PageFrame bar={<TitleBar title="Settings" onBack={onBack} />}>
      {isWriteFailing && <WriteFailureNotice />}
      <Paper>
        <Heading>New trips</Heading>
        <MinutesInput
          field="warningMin"
          label="Default warning (min)"
          entry={warning}
        />
        <MinutesInput
          field="bufferMin"
          label="Default buffer (min)"
          entry={buffer}
        />
      </Paper>
      <Paper style={styles.choices}>
        <Heading>Maps app</Heading>
        {[null, ...maps.apps].map(app => (
          <ChoiceRow
            key={app ?? 'ask'}
            label={app ? MAPS_APP_NAMES[app] : 'Ask each time'}
            role="radio"
            isChosen={app === maps.chosen}
            onPress={() => maps.onChoose(app)}
          />
        ))}
      </Paper>
      <Paper>
        <Heading>Permissions</Heading>
        {permissionStatus && <GrantRows permissionStatus={permissionStatus} />}
        {/* iOS lists a permission in its own settings only once it has been asked for. */}
        {permissionStatus && nextPermissionStep(permissionStatus, []) && (
          <ActionButton label="Ask for permission" onPress={onAskPermissions} />
        )}
        <ActionButton
          label="Open iPhone Settings"
          weight="second"
          onPress={onOpenSystemSettings}
        />
      </Paper>
      <ActionButton
        label="Delete all history"
        glyph="trash"
        weight="risky"
        onPress={() => erasing.onAsk(true)}
      />
      {erasing.isAsking && (
        <ConfirmPanel
          question="Delete all history?"
          consequence="Every past trip is removed for good. A running trip carries on."
          yes="Delete"
          no="Keep history"
          onYes={erasing.onErase}
          onNo={() => erasing.onAsk(false)}
        />
      )}
    </PageFrame>
  );
}

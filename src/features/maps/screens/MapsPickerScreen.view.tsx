import {
  AppIcon,
  AppPressable,
  AppText,
  Banner,
  OptionRow,
  Screen,
  ScreenHeader,
  Surface,
} from '../../../components/ui';
import { MAPS_APP_NAMES } from '../../../core/mapsApps';
import type { MapsApp } from '../../../core/model';
import { appColors } from '../../../theme';
import { styles } from './MapsPickerScreen.styles';

interface MapsPickerViewProps {
  destinationName: string;
  apps: MapsApp[];
  failedApp?: MapsApp;
  isAlways: boolean;
  onToggleAlways(): void;
  onChoose(app: MapsApp): void;
  onBack(): void;
}

export function MapsPickerView(props: MapsPickerViewProps) {
  const {
    destinationName,
    apps,
    failedApp,
    isAlways,
    onToggleAlways,
    onChoose,
    onBack,
  } = props;
  return (
    <Screen header={<ScreenHeader title="Open in maps" onBack={onBack} />}>
      {failedApp && (
        <Banner
          variant="error"
          text={`${MAPS_APP_NAMES[failedApp]} didn't open. Try again, or choose another app.`}
        />
      )}
      <AppText color={appColors.textSecondary}>
        Driving directions to {destinationName}
      </AppText>
      <Surface style={styles.apps}>
        {apps.map(app => (
          <AppPressable
            key={app}
            label={MAPS_APP_NAMES[app]}
            onPress={() => onChoose(app)}
            style={styles.app}
          >
            <AppIcon name="directions" color={appColors.primary} size={20} />
            <AppText variant="bodyLargeBold" style={styles.appName}>
              {MAPS_APP_NAMES[app]}
            </AppText>
            <AppIcon name="forward" />
          </AppPressable>
        ))}
      </Surface>
      <Surface style={styles.apps}>
        <OptionRow
          label="Always use the app I choose"
          role="checkbox"
          isChecked={isAlways}
          onPress={onToggleAlways}
        />
      </Surface>
    </Screen>
  );
}

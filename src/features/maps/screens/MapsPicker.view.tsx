import {
  ChoiceRow,
  Glyph,
  NoticeBox,
  PageFrame,
  Paper,
  Tappable,
  TitleBar,
  Words,
} from '../../../components/ui';
import { MAPS_APP_NAMES } from '../../../core/mapsApps';
import type { MapsApp } from '../../../core/model';
import { hue } from '../../../theme';
import { styles } from './MapsPicker.styles';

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
    <PageFrame bar={<TitleBar title="Open in maps" onBack={onBack} />}>
      {failedApp && (
        <NoticeBox
          tint="alarm"
          text={`${MAPS_APP_NAMES[failedApp]} didn't open. Try again, or choose another app.`}
        />
      )}
      <Words color={hue.softInk}>Driving directions to {destinationName}</Words>
      <Paper style={styles.apps}>
        {apps.map(app => (
          <Tappable
            key={app}
            label={MAPS_APP_NAMES[app]}
            onPress={() => onChoose(app)}
            style={styles.app}
          >
            <Glyph name="directions" color={hue.action} size={20} />
            <Words as="value" style={styles.appName}>
              {MAPS_APP_NAMES[app]}
            </Words>
            <Glyph name="forward" />
          </Tappable>
        ))}
      </Paper>
      <Paper style={styles.apps}>
        <ChoiceRow
          label="Always use the app I choose"
          role="checkbox"
          isChosen={isAlways}
          onPress={onToggleAlways}
        />
      </Paper>
    </PageFrame>
  );
}

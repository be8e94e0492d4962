import { StyleSheet, Switch, View } from 'react-native';
import { appColors, space } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const TRACK_COLORS = { true: appColors.primary };

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row takes the tap, since the switch alone is smaller than a thumb. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps) {
  return (
    <AppPressable
      label={label}
      role="switch"
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="bodyLargeBold">{label}</AppText>
        <AppText color={appColors.textSecondary}>{hint}</AppText>
      </View>
      <View aria-hidden style={styles.inert}>
        <Switch
          value={isOn}
          trackColor={TRACK_COLORS}
          thumbColor={appColors.surface}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  inert: { pointerEvents: 'none' },
});

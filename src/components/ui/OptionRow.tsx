import { StyleSheet, View } from 'react-native';
import { appColors, space } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const BOX_SIZE = 26;

interface OptionRowProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({ label, role, isChecked, onPress }: OptionRowProps) {
  return (
    <AppPressable
      label={label}
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <AppText
        variant={isChecked ? 'bodyLargeBold' : 'bodyLarge'}
        style={styles.label}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          role === 'radio' && styles.round,
          isChecked && styles.checked,
        ]}
      >
        {isChecked && (
          <AppIcon name="check" color={appColors.surface} size={12} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: appColors.textSecondary,
    borderRadius: space.xs,
  },
  round: { borderRadius: BOX_SIZE / 2 },
  checked: {
    borderColor: appColors.primary,
    backgroundColor: appColors.primary,
  },
});

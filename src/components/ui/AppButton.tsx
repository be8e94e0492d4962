import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  appColors,
  heights,
  type IconName,
  radii,
  space,
  statusColors,
} from '../../theme';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const variants = {
  primary: { background: appColors.primary, foreground: appColors.surface },
  secondary: statusColors.info,
  tertiary: statusColors.neutral,
  destructive: statusColors.error,
};

interface AppButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: AppButtonProps) {
  const { background, foreground } = variants[variant];
  return (
    <AppPressable
      label={label}
      onPress={() => onPress()}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={foreground} />
      ) : (
        icon && <AppIcon name={icon} color={foreground} />
      )}
      <AppText
        variant="bodyLargeBold"
        color={foreground}
        isCentred
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { appColors, type IconName } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function IconButton({ label, icon, onPress }: IconButtonProps) {
  return (
    <AppPressable label={label} onPress={() => onPress()} style={styles.button}>
      <AppIcon name={icon} color={appColors.text} size={20} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

import { StyleSheet, View } from 'react-native';
import {
  type IconName,
  radii,
  space,
  statusColors,
  type StatusVariant,
} from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface TagProps {
  text: string;
  variant: StatusVariant;
  icon?: IconName;
}

export function Tag({ text, variant, icon }: TagProps) {
  const { background, foreground } = statusColors[variant];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <AppIcon name={icon} color={foreground} size={12} />}
      <AppText variant="label" color={foreground} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  text: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import {
  type IconName,
  radii,
  space,
  statusColors,
  type StatusVariant,
  useIsTextLarge,
} from '../../theme';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface BannerProps {
  text: string;
  variant: StatusVariant;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({
  text,
  variant,
  icon = 'warning',
  action,
}: BannerProps) {
  const { background, foreground } = statusColors[variant];
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.box, { backgroundColor: background }]}>
      <View style={[styles.message, isTextLarge && styles.fullWidth]}>
        <AppIcon name={icon} color={foreground} />
        <AppText role="alert" color={foreground} style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && (
        <AppPressable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="bodyBold" color={foreground} style={styles.link}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.list,
    borderRadius: radii.md,
  },
  message: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.list,
    paddingVertical: space.list,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
  action: { maxWidth: '100%', alignItems: 'center' },
  link: { textDecorationLine: 'underline' },
});

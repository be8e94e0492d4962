import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { appColors, type IconName, space, statusColors } from '../../theme';
import { AppIcon } from './AppIcon';
import { Surface } from './Surface';
import { AppText } from './AppText';

const ICON_CIRCLE_SIZE = 72;

interface EmptyViewProps {
  icon: IconName;
  title: string;
  description: string;
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  description,
  children,
}: EmptyViewProps) {
  return (
    <Surface style={styles.card}>
      <View style={styles.iconCircle}>
        <AppIcon name={icon} color={appColors.primary} size={28} />
      </View>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentred>
          {title}
        </AppText>
        <AppText color={appColors.textSecondary} isCentred>
          {description}
        </AppText>
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xl, gap: space.lg },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: ICON_CIRCLE_SIZE / 2,
    backgroundColor: statusColors.info.background,
  },
  texts: { gap: space.sm },
});

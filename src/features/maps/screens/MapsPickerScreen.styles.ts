import { StyleSheet } from 'react-native';
import { heights, space } from '../../../theme';

export const styles = StyleSheet.create({
  apps: { paddingVertical: space.sm, gap: 0 },
  app: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  appName: { flex: 1 },
});

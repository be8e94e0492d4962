import { StyleSheet } from 'react-native';
import { gap, heights } from '../../../theme';

export const styles = StyleSheet.create({
  apps: { paddingVertical: gap.tight, gap: 0 },
  app: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.usual,
  },
  appName: { flex: 1 },
});

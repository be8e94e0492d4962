import { StyleSheet } from 'react-native';
import { gap } from '../../../theme';

export const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: gap.usual },
  stacked: { gap: gap.tight },
  half: { flex: 1 },
});

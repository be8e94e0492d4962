import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.md },
  stacked: { gap: space.sm },
  half: { flex: 1 },
});

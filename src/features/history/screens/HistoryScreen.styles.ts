import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export const styles = StyleSheet.create({
  list: { padding: space.md, gap: space.list },
  header: { gap: space.list },
});

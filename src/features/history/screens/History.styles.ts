import { StyleSheet } from 'react-native';
import { gap } from '../../../theme';

export const styles = StyleSheet.create({
  list: { padding: gap.usual, gap: gap.list },
  preface: { gap: gap.list },
});

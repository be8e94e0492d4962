import { StyleSheet } from 'react-native';
import { gap } from '../../../theme';

export const styles = StyleSheet.create({
  choices: { gap: 0, paddingBottom: gap.tight },
});

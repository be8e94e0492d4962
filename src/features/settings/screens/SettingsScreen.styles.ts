import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export const styles = StyleSheet.create({
  choices: { gap: 0, paddingBottom: space.sm },
});

import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { OVERLAP } from '../components/PhaseCard';

export const styles = StyleSheet.create({
  errors: { padding: space.sm, gap: space.sm },
  details: {
    marginTop: -OVERLAP,
    paddingHorizontal: space.md,
    gap: space.md,
  },
});

import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { OVERLAP } from '../components/PhaseCard';

export const styles = StyleSheet.create({
  wordmark: { flex: 1, paddingLeft: space.sm },
  errors: { padding: space.sm, gap: space.sm },
  details: {
    marginTop: -OVERLAP,
    paddingHorizontal: space.md,
    gap: space.md,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
});

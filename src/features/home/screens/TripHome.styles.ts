import { StyleSheet } from 'react-native';
import { gap } from '../../../theme';
import { OVERLAP } from '../components/PhaseCard';

export const styles = StyleSheet.create({
  wordmark: { flex: 1, paddingLeft: gap.tight },
  alarms: { padding: gap.tight, gap: gap.tight },
  details: {
    marginTop: -OVERLAP,
    paddingHorizontal: gap.usual,
    gap: gap.usual,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.tight },
  half: { flexGrow: 1 },
});

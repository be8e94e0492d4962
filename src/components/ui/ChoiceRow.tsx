import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

const BOX = 26;

interface ChoiceRowProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  onPress(): void;
}

export function ChoiceRow({ label, role, isChosen, onPress }: ChoiceRowProps) {
  return (
    <Tappable
      label={label}
      role={role}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Words as={isChosen ? 'value' : 'prompt'} style={styles.label}>
        {label}
      </Words>
      <View
        style={[
          styles.box,
          role === 'radio' && styles.round,
          isChosen && styles.chosen,
        ]}
      >
        {isChosen && <Glyph name="tick" color={hue.paper} size={12} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.usual },
  label: { flex: 1 },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: hue.softInk,
    borderRadius: gap.hair,
  },
  round: { borderRadius: BOX / 2 },
  chosen: { borderColor: hue.action, backgroundColor: hue.action },
});

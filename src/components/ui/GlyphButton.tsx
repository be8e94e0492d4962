import { StyleSheet } from 'react-native';
import { type GlyphName, hue } from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface GlyphButtonProps {
  label: string;
  glyph: GlyphName;
  onPress(): void;
}

export function GlyphButton({ label, glyph, onPress }: GlyphButtonProps) {
  return (
    <Tappable label={label} onPress={() => onPress()} style={styles.button}>
      <Glyph name={glyph} color={hue.ink} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  gap,
  type GlyphName,
  type TintName,
  tints,
} from '../../theme';
import { Glyph } from './Glyph';
import { Words } from './Words';

interface TintedTagProps {
  text: string;
  tint: TintName;
  glyph?: GlyphName;
}

export function TintedTag({ text, tint, glyph }: TintedTagProps) {
  const { fill, ink } = tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {glyph && <Glyph name={glyph} color={ink} size={12} />}
      <Words as="label" color={ink} style={styles.text}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingHorizontal: gap.tight,
    paddingVertical: gap.hair,
    borderRadius: cornerRadius.tag,
  },
  text: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  gap,
  type GlyphName,
  type TintName,
  tints,
} from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface NoticeBoxProps {
  text: string;
  tint: TintName;
  glyph?: GlyphName;
  wayOut?: { label: string; onPress(): void };
}

export function NoticeBox({
  text,
  tint,
  glyph = 'caution',
  wayOut,
}: NoticeBoxProps) {
  const { fill, ink } = tints[tint];
  return (
    <View style={[styles.box, { backgroundColor: fill }]}>
      <View style={styles.message}>
        <Glyph name={glyph} color={ink} />
        <Words role="alert" color={ink} style={styles.text}>
          {text}
        </Words>
      </View>
      {wayOut && (
        <Tappable
          label={wayOut.label}
          onPress={() => wayOut.onPress()}
          style={styles.wayOut}
        >
          <Words as="strong" color={ink} style={styles.link}>
            {wayOut.label}
          </Words>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: gap.tight,
    paddingHorizontal: gap.list,
    borderRadius: cornerRadius.control,
  },
  message: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.list,
    paddingVertical: gap.list,
  },
  text: { flex: 1 },
  wayOut: { maxWidth: '100%', alignItems: 'center' },
  link: { textDecorationLine: 'underline' },
});

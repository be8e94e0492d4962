import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, type GlyphName, hue, tints } from '../../theme';
import { Glyph } from './Glyph';
import { Paper } from './Paper';
import { Words } from './Words';

const DISC = 72;

interface BlankSlateProps {
  glyph: GlyphName;
  title: string;
  line: string;
  children?: ReactNode;
}

export function BlankSlate({ glyph, title, line, children }: BlankSlateProps) {
  return (
    <Paper style={styles.slate}>
      <View style={styles.disc}>
        <Glyph name={glyph} color={hue.action} size={28} />
      </View>
      <View style={styles.words}>
        <Words as="title" role="heading" isCentred>
          {title}
        </Words>
        <Words color={hue.softInk} isCentred>
          {line}
        </Words>
      </View>
      {children}
    </Paper>
  );
}

const styles = StyleSheet.create({
  slate: { paddingVertical: gap.roomy, gap: gap.wide },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    backgroundColor: tints.info.fill,
  },
  words: { gap: gap.tight },
});

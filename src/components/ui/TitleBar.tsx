import { StyleSheet, View } from 'react-native';
import { heights } from '../../theme';
import { GlyphButton } from './GlyphButton';
import { Words } from './Words';

export function TitleBar({ title, onBack }: { title: string; onBack(): void }) {
  return (
    <>
      <GlyphButton label="Back" glyph="back" onPress={onBack} />
      <Words as="barTitle" role="heading" isCentred style={styles.title}>
        {title}
      </Words>
      <View style={styles.counterweight} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  counterweight: { width: heights.target },
});

import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewInstance,
} from 'react-native';
import { gap, type GlyphName, heights, hue, typeStyle } from '../../theme';
import { FieldFrame } from './FieldFrame';
import { Glyph } from './Glyph';
import { RevealContext } from './RevealingScroll';

interface TypedFieldProps extends TextInputProps {
  label: string;
  glyph: GlyphName;
  error?: string;
  children?: ReactNode;
}

export function TypedField({
  label,
  glyph,
  error,
  children,
  ...input
}: TypedFieldProps) {
  const frame = useRef<ViewInstance>(null);
  const reveal = useContext(RevealContext);
  const [isFocused, setFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const show = () => frame.current && reveal(frame.current);
    if (Keyboard.isVisible()) show();
    const subscription = Keyboard.addListener('keyboardDidShow', show);
    return () => subscription.remove();
  }, [isFocused, reveal]);

  const { fontFamily, fontSize } = typeStyle(input.value ? 'value' : 'prompt');
  return (
    <FieldFrame ref={frame} label={label} error={error} isActive={isFocused}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={hue.softInk}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            input.multiline && styles.wrapping,
            { fontFamily, fontSize },
          ]}
          {...input}
        />
        <Glyph name={glyph} />
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.tight },
  input: { flex: 1, minWidth: 0, minHeight: heights.target, color: hue.ink },
  wrapping: { paddingTop: gap.list, paddingBottom: gap.list },
});

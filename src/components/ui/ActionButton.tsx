import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  cornerRadius,
  gap,
  type GlyphName,
  heights,
  hue,
  tints,
} from '../../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

const weights = {
  main: { fill: hue.action, ink: hue.paper },
  second: tints.info,
  quiet: tints.plain,
  risky: tints.alarm,
};

interface ActionButtonProps {
  label: string;
  onPress(): void;
  weight?: keyof typeof weights;
  glyph?: GlyphName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  weight = 'main',
  glyph,
  isBusy = false,
  style,
}: ActionButtonProps) {
  const { fill, ink } = weights[weight];
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} />
      ) : (
        glyph && <Glyph name={glyph} color={ink} />
      )}
      <Words as="value" color={ink} isCentred style={styles.label}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    paddingHorizontal: gap.usual,
    paddingVertical: gap.tight,
    borderRadius: cornerRadius.control,
  },
  label: { flexShrink: 1 },
});

import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { type GlyphName, glyphs, hue, useTextScale } from '../../theme';

const LARGEST_SCALE = 1.5;

interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** Always beside words that say the same, so VoiceOver skips it. */
export function Glyph({ name, color = hue.softInk, size = 16 }: GlyphProps) {
  const scale = Math.min(useTextScale(), LARGEST_SCALE);
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={glyphs[name]} color={color} size={size * scale} />
    </View>
  );
}

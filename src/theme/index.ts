export { type GlyphName, glyphs } from './glyphs';
export { hue, phaseLooks, type TintName, tints } from './hues';
export { cornerRadius, FADE_MS, gap, heights } from './metrics';
export { useIsTextLarge } from './largeText';
export { typeStyle, useTextScale } from './textScale';
export { type TypeRole, typeRoles } from './type';

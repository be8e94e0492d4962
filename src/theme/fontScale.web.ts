import { scaledTextStyle, type TextVariant } from './typography';

// The browser's text size stands in for Dynamic Type.
const browserScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useFontScale = () => browserScale;

export const textStyle = (variant: TextVariant) =>
  scaledTextStyle(variant, browserScale);

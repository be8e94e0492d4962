import { useWindowDimensions } from 'react-native';
import { scaledTextStyle, type TextVariant } from './typography';

export const useFontScale = () => useWindowDimensions().fontScale;

/** iOS applies Dynamic Type on top of this. */
export const textStyle = (variant: TextVariant) => scaledTextStyle(variant, 1);

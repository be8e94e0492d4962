import { Text, type TextProps } from 'react-native';
import {
  appColors,
  textStyle,
  type TextVariant,
  textVariants,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  color = appColors.text,
  isCentred,
  style,
  ...rest
}: AppTextProps) {
  const textAlign = isCentred ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      style={[textStyle(variant), { color, textAlign }, style]}
      {...rest}
    />
  );
}

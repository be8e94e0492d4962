import { Text, type TextProps } from 'react-native';
import { hue, type TypeRole, typeRoles, typeStyle } from '../../theme';

interface WordsProps extends TextProps {
  as?: TypeRole;
  color?: string;
  isCentred?: boolean;
}

export function Words({
  as = 'body',
  color = hue.ink,
  isCentred,
  style,
  ...rest
}: WordsProps) {
  const textAlign = isCentred ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={typeRoles[as].ceiling}
      style={[typeStyle(as), { color, textAlign }, style]}
      {...rest}
    />
  );
}

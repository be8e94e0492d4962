import { StyleSheet, View, type ViewProps } from 'react-native';
import { cornerRadius, gap, hue } from '../../theme';

export function Paper({ style, ...rest }: ViewProps) {
  return <View style={[styles.paper, style]} {...rest} />;
}

const styles = StyleSheet.create({
  paper: {
    padding: gap.usual,
    gap: gap.tight,
    borderRadius: cornerRadius.panel,
    borderWidth: 1,
    borderColor: hue.line,
    backgroundColor: hue.paper,
  },
});

import { StyleSheet, View, type ViewProps } from 'react-native';
import { appColors, radii, space } from '../../theme';

export function Surface({ style, ...rest }: ViewProps) {
  return <View style={[styles.surface, style]} {...rest} />;
}

const styles = StyleSheet.create({
  surface: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: appColors.border,
    backgroundColor: appColors.surface,
  },
});

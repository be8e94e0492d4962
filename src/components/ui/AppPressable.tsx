import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { heights } from '../../theme';
import { useIsDisabled } from './Fieldset';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  label,
  style,
  onPress,
  disabled,
  ...rest
}: AppPressableProps) {
  const isMotionReduced = useReducedMotion();
  const isDisabled = useIsDisabled() || disabled;
  const isToggle = 'aria-checked' in rest || 'aria-expanded' in rest;
  const acceptsPress = useDoubleTapGuard(label, isToggle);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={event => {
        if (acceptsPress(event)) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.touchTarget,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: heights.touchTarget,
    minWidth: heights.touchTarget,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
});

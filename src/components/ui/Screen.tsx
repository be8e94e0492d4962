import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { appColors, heights, space } from '../../theme';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** `list` is for a child that scrolls by itself. */
  layout?: 'padded' | 'edgeToEdge' | 'list';
  /** Each change scrolls to the first field with an error, or else to the top. */
  scrollToErrorKey?: number;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'padded',
  scrollToErrorKey,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = {
    paddingBottom: space.md + (footer ? 0 : insets.bottom),
  };
  return (
    // The keyboard covers the home bar, so the footer's room for it is not needed then.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={styles.header}>{header}</View>
      </View>
      {layout === 'list' ? (
        children
      ) : (
        <FormScrollView
          scrollToErrorKey={scrollToErrorKey}
          contentStyle={[layout === 'padded' && styles.padded, bottomInset]}
        >
          {children}
        </FormScrollView>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: space.sm + insets.bottom }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: appColors.background },
  top: {
    backgroundColor: appColors.surface,
    borderBottomWidth: 1,
    borderBottomColor: appColors.border,
  },
  header: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  padded: { padding: space.md, gap: space.md },
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: appColors.surface,
    borderTopWidth: 1,
    borderTopColor: appColors.border,
  },
});

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, heights, hue } from '../../theme';
import { RevealingScroll } from './RevealingScroll';

interface PageFrameProps {
  bar: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** `list` is for a child that scrolls by itself. */
  body?: 'padded' | 'edgeToEdge' | 'list';
  /** Each change scrolls back to the top. */
  rewinds?: number;
  children?: ReactNode;
}

export function PageFrame({
  bar,
  footer,
  body = 'padded',
  rewinds,
  children,
}: PageFrameProps) {
  const insets = useSafeAreaInsets();
  const clearOfHomeBar = {
    paddingBottom: gap.usual + (footer ? 0 : insets.bottom),
  };
  return (
    // The keyboard covers the home bar, so the footer's room for it is not needed then.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={styles.bar}>{bar}</View>
      </View>
      {body === 'list' ? (
        children
      ) : (
        <RevealingScroll
          rewinds={rewinds}
          contentStyle={[body === 'padded' && styles.padded, clearOfHomeBar]}
        >
          {children}
        </RevealingScroll>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: gap.tight + insets.bottom }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: hue.page },
  top: {
    backgroundColor: hue.paper,
    borderBottomWidth: 1,
    borderBottomColor: hue.line,
  },
  bar: {
    minHeight: heights.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gap.tight,
  },
  padded: { padding: gap.usual, gap: gap.usual },
  footer: {
    gap: gap.tight,
    paddingTop: gap.tight,
    paddingHorizontal: gap.usual,
    backgroundColor: hue.paper,
    borderTopWidth: 1,
    borderTopColor: hue.line,
  },
});

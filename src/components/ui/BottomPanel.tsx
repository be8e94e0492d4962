import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cornerRadius, FADE_MS, gap, hue } from '../../theme';
import { RevealingScroll } from './RevealingScroll';
import { Words } from './Words';

interface BottomPanelProps {
  title: string;
  buttons: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function BottomPanel({
  title,
  buttons,
  onClose,
  children,
}: BottomPanelProps) {
  const insets = useSafeAreaInsets();
  return (
    // No native animation: iOS ignores a navigation while a modal is still on its way out.
    <Modal transparent animationType="none" onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(FADE_MS)} style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.holder, { paddingTop: insets.top + gap.usual }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom: insets.bottom }]}
          >
            <RevealingScroll contentStyle={styles.content}>
              <Words as="title" role="heading">
                {title}
              </Words>
              {children}
            </RevealingScroll>
            <View style={styles.buttons}>{buttons}</View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: hue.scrim },
  holder: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    backgroundColor: hue.paper,
    overflow: 'hidden',
  },
  content: {
    paddingTop: gap.wide,
    paddingHorizontal: gap.usual,
    gap: gap.tight,
  },
  buttons: { padding: gap.usual, gap: gap.tight },
});

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { appColors, FADE_MS, radii, space } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { AppText } from './AppText';

interface SheetProps {
  title: string;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, footer, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    // No native animation: iOS ignores a navigation while a modal is still on its way out.
    <Modal transparent animationType="none" onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(FADE_MS)} style={styles.overlay}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + space.md }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <FormScrollView contentStyle={styles.content}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {children}
            </FormScrollView>
            <View style={styles.footer}>{footer}</View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: appColors.overlay },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: appColors.surface,
    overflow: 'hidden',
  },
  content: {
    paddingTop: space.lg,
    paddingHorizontal: space.md,
    gap: space.sm,
  },
  footer: { padding: space.md, gap: space.sm },
});

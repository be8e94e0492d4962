import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { gap, hue } from '../../theme';
import { Words } from './Words';

interface FieldFrameProps {
  label: string;
  error?: string;
  isActive?: boolean;
  children: ReactNode;
  ref?: Ref<ViewInstance>;
}

/** An underlined row of a form. Its control carries the label for VoiceOver. */
export function FieldFrame({
  label,
  error,
  isActive,
  children,
  ref,
}: FieldFrameProps) {
  return (
    <View ref={ref} style={styles.field}>
      <View
        style={[
          styles.underlined,
          isActive && styles.active,
          !!error && styles.faulty,
        ]}
      >
        <Words as="label" color={hue.softInk} aria-hidden>
          {label}
        </Words>
        {children}
      </View>
      {!!error && (
        <Words role="alert" color={hue.alarm}>
          {error}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: gap.hair },
  underlined: {
    paddingTop: gap.hair,
    borderBottomWidth: 1,
    borderBottomColor: hue.line,
  },
  active: { borderBottomColor: hue.action },
  faulty: { borderBottomColor: hue.alarm },
});

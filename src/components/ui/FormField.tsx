import { type ReactNode, type Ref, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { appColors, space } from '../../theme';
import { AppText } from './AppText';
import { FormScrollContext } from './FormScrollView';

interface FormFieldProps {
  label: string;
  error?: string;
  isActive?: boolean;
  children: ReactNode;
  ref?: Ref<ViewInstance>;
}

/** An underlined row of a form. Its control carries the label for VoiceOver. */
export function FormField({
  label,
  error,
  isActive,
  children,
  ref,
}: FormFieldProps) {
  const { trackInvalid } = useContext(FormScrollContext);
  const row = useRef<ViewInstance>(null);

  useEffect(() => {
    if (error && row.current) return trackInvalid?.(row.current);
  }, [error, trackInvalid]);

  return (
    <View ref={ref} style={styles.field}>
      <View
        ref={row}
        style={[
          styles.underlined,
          isActive && styles.active,
          !!error && styles.invalid,
        ]}
      >
        <AppText variant="label" color={appColors.textSecondary} aria-hidden>
          {label}
        </AppText>
        {children}
      </View>
      {!!error && (
        <AppText role="alert" color={appColors.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  underlined: {
    paddingTop: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: appColors.border,
  },
  active: { borderBottomColor: appColors.primary },
  invalid: { borderBottomColor: appColors.error },
});

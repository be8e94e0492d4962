import { useContext, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewInstance,
} from 'react-native';
import {
  appColors,
  heights,
  type IconName,
  space,
  textStyle,
} from '../../theme';
import { FormField } from './FormField';
import { AppIcon } from './AppIcon';
import { useIsDisabled } from './Fieldset';
import { FormScrollContext } from './FormScrollView';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon: IconName;
  error?: string;
}

export function TextField({
  label,
  icon,
  error,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const field = useRef<ViewInstance>(null);
  const { scrollIntoView } = useContext(FormScrollContext);
  const isDisabled = useIsDisabled();
  const [isFocused, setFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const show = () => field.current && scrollIntoView(field.current);
    if (Keyboard.isVisible()) show();
    const subscription = Keyboard.addListener('keyboardDidShow', show);
    return () => subscription.remove();
  }, [isFocused, scrollIntoView]);

  const { fontFamily, fontSize } = textStyle(
    input.value ? 'bodyLargeBold' : 'bodyLarge',
  );
  return (
    <FormField ref={field} label={label} error={error} isActive={isFocused}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          autoCorrect={false}
          placeholderTextColor={appColors.textSecondary}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.wrapping,
            { fontFamily, fontSize },
          ]}
          {...input}
        />
        <AppIcon name={icon} />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: heights.touchTarget,
    color: appColors.text,
  },
  wrapping: { paddingTop: space.list, paddingBottom: space.list },
});

import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

const DisabledContext = createContext(false);

export const useIsDisabled = () => useContext(DisabledContext);

/** Locks every control inside it at once. */
export function Fieldset({
  isDisabled,
  children,
}: {
  isDisabled: boolean;
  children: ReactNode;
}) {
  return (
    <View
      collapsable={false}
      style={[styles.group, isDisabled && styles.dimmed]}
    >
      <DisabledContext value={isDisabled}>{children}</DisabledContext>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  dimmed: { opacity: 0.6 },
});

import { StyleSheet, View } from 'react-native';
import { AppIcon, AppPressable, AppText } from '../../../components/ui';
import { appColors, type IconName, space } from '../../../theme';

interface PlaceRowProps {
  name: string;
  address?: string;
  icon: IconName;
  /** The field whose value this is. Without one, the row is a choice in a list. */
  valueOfField?: string;
  onPress(): void;
}

export function PlaceRow({
  name,
  address,
  icon,
  valueOfField,
  onPress,
}: PlaceRowProps) {
  const text = address ? `${name}, ${address}` : name;
  return (
    <AppPressable
      label={valueOfField ? `${valueOfField}, ${text}. Change` : text}
      onPress={() => onPress()}
      style={[styles.row, !valueOfField && styles.choice]}
    >
      <View style={styles.names}>
        <AppText
          variant="bodyLargeBold"
          color={valueOfField ? appColors.text : appColors.primary}
        >
          {name}
        </AppText>
        {!!address && (
          <AppText color={appColors.textSecondary}>{address}</AppText>
        )}
      </View>
      <AppIcon name={icon} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  choice: { borderBottomWidth: 1, borderBottomColor: appColors.border },
  names: { flex: 1 },
});

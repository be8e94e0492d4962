import { StyleSheet, View } from 'react-native';
import { heights } from '../../theme';
import { IconButton } from './IconButton';
import { AppText } from './AppText';

export function ScreenHeader({
  title,
  onBack,
}: {
  title: string;
  onBack?(): void;
}) {
  return (
    <>
      {onBack && <IconButton label="Back" icon="back" onPress={onBack} />}
      <AppText
        variant="headerTitle"
        role="heading"
        isCentred
        style={styles.title}
      >
        {title}
      </AppText>
      {onBack && <View style={styles.spacer} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  spacer: { width: heights.touchTarget },
});

import { StyleSheet } from 'react-native';
import { AppText, IconButton } from '../../../components/ui';
import { appColors, space } from '../../../theme';
import type { HomeAction } from '../homeActions';

interface HomeHeaderProps {
  hasTrip: boolean;
  isStorageReady: boolean;
  onAction(action: HomeAction): void;
}

export function HomeHeader({
  hasTrip,
  isStorageReady,
  onAction,
}: HomeHeaderProps) {
  return (
    <>
      <AppText
        variant="wordmark"
        role="heading"
        color={appColors.primary}
        style={styles.wordmark}
      >
        Leave Time
      </AppText>
      {hasTrip && (
        <IconButton
          label="New trip"
          icon="plus"
          onPress={() => onAction('newTrip')}
        />
      )}
      {isStorageReady && (
        <>
          <IconButton
            label="History"
            icon="history"
            onPress={() => onAction('history')}
          />
          <IconButton
            label="Settings"
            icon="settings"
            onPress={() => onAction('settings')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wordmark: { flex: 1, paddingLeft: space.sm },
});

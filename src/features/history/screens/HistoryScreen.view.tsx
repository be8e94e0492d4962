import { useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppButton,
  AppText,
  EmptyView,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import type { EndedTrip, Regional } from '../../../core/model';
import { appColors, space } from '../../../theme';
import { useMomentText } from '../../shared/useMomentText';
import { WriteFailureNotice } from '../../shared/WriteFailureNotice';
import { HistoryRow, type SwipeableRef } from '../components/HistoryRow';
import { styles } from './HistoryScreen.styles';

interface HistoryViewProps {
  trips: readonly EndedTrip[];
  regional: Regional;
  isWriteFailing: boolean;
  onRepeat(id: string): void;
  onDelete(id: string): void;
  onNewTrip(): void;
  onBack(): void;
}

export function HistoryView(props: HistoryViewProps) {
  const {
    trips,
    regional,
    isWriteFailing,
    onRepeat,
    onDelete,
    onNewTrip,
    onBack,
  } = props;
  const moment = useMomentText(regional);
  const paddingBottom = space.md + useSafeAreaInsets().bottom;
  const openRow = useRef<SwipeableRef>(null);

  function closeOtherRow(row: SwipeableRef) {
    if (openRow.current !== row) openRow.current?.current?.close();
    openRow.current = row;
  }

  return (
    <Screen
      header={<ScreenHeader title="History" onBack={onBack} />}
      layout="list"
    >
      <FlatList
        data={trips}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.header}>
            {isWriteFailing && <WriteFailureNotice />}
            {trips.length > 0 && (
              <AppText color={appColors.textSecondary}>
                Tap a trip to repeat it, or swipe left to delete it.
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyView
            icon="history"
            title="No trips yet"
            description="Trips that have ended are kept here."
          >
            <AppButton label="New trip" icon="plus" onPress={onNewTrip} />
          </EmptyView>
        }
        renderItem={({ item }) => (
          <HistoryRow
            trip={item}
            deadlineText={moment(item.deadline)}
            onRepeat={() => onRepeat(item.id)}
            onDelete={() => onDelete(item.id)}
            onSwipeStart={closeOtherRow}
          />
        )}
      />
    </Screen>
  );
}

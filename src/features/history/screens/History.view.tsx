import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ActionButton,
  BlankSlate,
  PageFrame,
  TitleBar,
  Words,
} from '../../../components/ui';
import type { EndedTrip, Regional } from '../../../core/model';
import { gap, hue } from '../../../theme';
import { useMomentText } from '../../shared/useMomentText';
import { WriteFailureNotice } from '../../shared/WriteFailureNotice';
import { HistoryEntry } from '../components/HistoryEntry';
import { styles } from './History.styles';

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
  const paddingBottom = gap.usual + useSafeAreaInsets().bottom;
  return (
    <PageFrame bar={<TitleBar title="History" onBack={onBack} />} body="list">
      <FlatList
        data={trips}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.preface}>
            {isWriteFailing && <WriteFailureNotice />}
            {trips.length > 0 && (
              <Words color={hue.softInk}>
                Tap a trip to repeat it, or swipe left to delete it.
              </Words>
            )}
          </View>
        }
        ListEmptyComponent={
          <BlankSlate
            glyph="history"
            title="No trips yet"
            line="Trips that have ended are kept here."
          >
            <ActionButton label="New trip" glyph="plus" onPress={onNewTrip} />
          </BlankSlate>
        }
        renderItem={({ item }) => (
          <HistoryEntry
            trip={item}
            deadlineText={moment(item.deadline)}
            onRepeat={() => onRepeat(item.id)}
            onDelete={() => onDelete(item.id)}
          />
        )}
      />
    </PageFrame>
  );
}

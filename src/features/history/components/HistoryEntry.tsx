import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActionButton, Glyph, Paper, Tappable } from '../../../components/ui';
import type { EndedTrip } from '../../../core/model';
import { cornerRadius, gap } from '../../../theme';
import { EndedTripSummary, outcomeOf } from '../../shared/EndedTripSummary';

const SPOKEN_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryEntryProps {
  trip: EndedTrip;
  deadlineText: string;
  onRepeat(): void;
  onDelete(): void;
}

export function HistoryEntry({
  trip,
  deadlineText,
  onRepeat,
  onDelete,
}: HistoryEntryProps) {
  // The release that ends a swipe must not count as a tap.
  const isSwiped = useRef(false);
  const deleteButton = () => (
    <ActionButton
      label="Delete"
      glyph="trash"
      weight="risky"
      onPress={onDelete}
      style={styles.behind}
    />
  );
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={deleteButton}
    >
      <Tappable
        label={`Repeat ${trip.destinationName}, due ${deadlineText}, ${outcomeOf(trip).text}`}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => isSwiped.current || onRepeat()}
      >
        <Paper style={styles.entry}>
          <EndedTripSummary trip={trip} deadlineText={deadlineText} />
          <Glyph name="repeat" />
        </Paper>
      </Tappable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: cornerRadius.control,
  },
  behind: { marginLeft: gap.tight },
});

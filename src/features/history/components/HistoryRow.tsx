import { type RefObject, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  AppButton,
  AppIcon,
  AppPressable,
  Surface,
} from '../../../components/ui';
import type { EndedTrip } from '../../../core/model';
import { radii, space } from '../../../theme';
import { EndedTripSummary, outcomeOf } from '../../shared/EndedTripSummary';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface HistoryRowProps {
  trip: EndedTrip;
  deadlineText: string;
  onRepeat(): void;
  onDelete(): void;
  onSwipeStart(row: SwipeableRef): void;
}

export function HistoryRow({
  trip,
  deadlineText,
  onRepeat,
  onDelete,
  onSwipeStart,
}: HistoryRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  // The release that ends a swipe must not count as a tap.
  const isSwiped = useRef(false);
  const deleteButton = () => (
    <AppButton
      label="Delete"
      icon="trash"
      variant="destructive"
      onPress={onDelete}
      style={styles.deleteButton}
    />
  );
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
        onSwipeStart(swipeable);
      }}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={deleteButton}
    >
      <AppPressable
        label={`Repeat ${trip.destinationName}, due ${deadlineText}, ${outcomeOf(trip).text}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => isSwiped.current || onRepeat()}
      >
        <Surface style={styles.row}>
          <EndedTripSummary trip={trip} deadlineText={deadlineText} />
          <AppIcon name="repeat" />
        </Surface>
      </AppPressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
  },
  deleteButton: { marginLeft: space.sm },
});

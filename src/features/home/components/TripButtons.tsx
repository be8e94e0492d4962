import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/ui';
import { isWaitingThere } from '../../../core/alerts/times';
import type { RunningTrip } from '../../../core/model';
import { space, useIsTextLarge } from '../../../theme';
import type { HomeAction } from '../homeActions';

const BUTTONS = {
  onMyWay: { label: 'On my way', icon: 'car' },
  notLeft: { label: 'Not left yet', icon: 'undo' },
  requestArrival: { label: "I'm here", icon: 'flag' },
  openInMaps: { label: 'Open in maps', icon: 'directions' },
  edit: { label: 'Edit', icon: 'edit' },
  requestCancel: { label: 'Cancel trip', icon: 'close' },
} as const;

interface ActionProps {
  onAction(action: HomeAction): void;
}

interface TripButtonProps extends ActionProps {
  action: keyof typeof BUTTONS;
  variant?: ComponentProps<typeof AppButton>['variant'];
}

function TripButton({
  action,
  variant = 'secondary',
  onAction,
}: TripButtonProps) {
  return (
    <AppButton
      {...BUTTONS[action]}
      variant={variant}
      onPress={() => onAction(action)}
      style={styles.button}
    />
  );
}

/** The one filled button. In green nothing is due, and a stray "On my way" would cost the alerts. */
function nextStepOf(trip: RunningTrip): HomeAction | null {
  if (isWaitingThere(trip)) return 'requestArrival';
  if (trip.state === 'onMyWay')
    return trip.proximity === 'away' ? 'openInMaps' : 'requestArrival';
  return trip.state === 'relax' ? null : 'onMyWay';
}

/** The bottom row never moves, so a button that comes and goes gets a row above it. */
export function TripFooter({
  trip,
  onAction,
}: ActionProps & { trip: RunningTrip }) {
  const isTextLarge = useIsTextLarge();
  const isOnTheWay = trip.state === 'onMyWay';
  const main =
    isOnTheWay || trip.proximity === 'there' ? 'requestArrival' : 'onMyWay';
  const variantOf = (action: HomeAction) =>
    action === nextStepOf(trip) ? 'primary' : 'secondary';
  return (
    <>
      {isOnTheWay && (
        <TripButton action="notLeft" variant="tertiary" onAction={onAction} />
      )}
      {!isOnTheWay && trip.proximity === 'near' && (
        <TripButton action="requestArrival" onAction={onAction} />
      )}
      <View style={styles.row}>
        <TripButton
          action={main}
          variant={variantOf(main)}
          onAction={onAction}
        />
        {!isTextLarge && (
          <TripButton
            action="openInMaps"
            variant={variantOf('openInMaps')}
            onAction={onAction}
          />
        )}
      </View>
    </>
  );
}

/** Under the details. Large text moves "Open in maps" here, so that the footer leaves room for the card. */
export function MoreTripButtons({ onAction }: ActionProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      {isTextLarge && <TripButton action="openInMaps" onAction={onAction} />}
      <TripButton action="edit" onAction={onAction} />
      <TripButton
        action="requestCancel"
        variant="destructive"
        onAction={onAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});

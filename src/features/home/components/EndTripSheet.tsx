import { ConfirmSheet } from '../../../components/ui';
import type { RunningTrip } from '../../../core/model';
import {
  type EndAction,
  type HomeAction,
  isAtReturnSpot,
} from '../homeActions';

function questionFor(action: EndAction, trip: RunningTrip) {
  const name = trip.destinationName;
  if (action === 'cancel') {
    return {
      title: 'Cancel this trip?',
      message: `You will get no more alerts for ${name}.`,
      confirmLabel: 'Yes, cancel it',
    };
  }
  return {
    title: 'End this trip as arrived?',
    message: isAtReturnSpot(trip)
      ? `You will get no alert to come back to ${name}.`
      : `Your phone doesn't place you near ${name}.`,
    confirmLabel: "Yes, I'm here",
  };
}

interface EndTripSheetProps {
  action: EndAction;
  trip: RunningTrip;
  onAction(action: HomeAction): void;
}

export function EndTripSheet({ action, trip, onAction }: EndTripSheetProps) {
  return (
    <ConfirmSheet
      {...questionFor(action, trip)}
      cancelLabel="Keep the trip"
      onConfirm={() => onAction(action)}
      onCancel={() => onAction('keepTrip')}
    />
  );
}

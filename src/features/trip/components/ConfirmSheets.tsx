import { ConfirmSheet } from '../../../components/ui';

interface ConfirmHandlers {
  onConfirm(): void;
  onCancel(): void;
}

export function ReplaceTripSheet({
  runningName,
  ...handlers
}: ConfirmHandlers & { runningName: string }) {
  return (
    <ConfirmSheet
      title="Replace the running trip?"
      message={`Your trip to ${runningName} will be cancelled, with its alerts.`}
      confirmLabel="Replace it"
      cancelLabel="Keep it"
      {...handlers}
    />
  );
}

export function DiscardSheet(handlers: ConfirmHandlers) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...handlers}
    />
  );
}

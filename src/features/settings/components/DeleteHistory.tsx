import { AppButton, Banner, ConfirmSheet } from '../../../components/ui';

export const HISTORY_DELETED = 'All history deleted';

export interface DeleteHistoryProps {
  status: 'idle' | 'confirming' | 'deleted' | 'failed';
  onPress(): void;
  onConfirm(): void;
  onCancel(): void;
}

/** The result takes the button's place, so it shows without scrolling. */
export function DeleteHistory({
  status,
  onPress,
  onConfirm,
  onCancel,
}: DeleteHistoryProps) {
  if (status === 'deleted')
    return <Banner variant="success" icon="check" text={HISTORY_DELETED} />;
  if (status === 'failed')
    return (
      <Banner
        variant="error"
        text="History isn't deleted yet. The app keeps trying."
      />
    );
  return (
    <>
      <AppButton
        label="Delete all history"
        icon="trash"
        variant="destructive"
        onPress={onPress}
      />
      {status === 'confirming' && (
        <ConfirmSheet
          title="Delete all history?"
          message="Every past trip is removed for good. A running trip carries on."
          confirmLabel="Delete"
          cancelLabel="Keep history"
          onConfirm={onConfirm}
          onCancel={onCancel}
        />
      )}
    </>
  );
}

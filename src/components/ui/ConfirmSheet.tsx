import { appColors } from '../../theme';
import { AppButton } from './AppButton';
import { Sheet } from './Sheet';
import { AppText } from './AppText';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            variant="destructive"
            onPress={onConfirm}
          />
          <AppButton
            label={cancelLabel}
            variant="tertiary"
            onPress={onCancel}
          />
        </>
      }
    >
      <AppText variant="bodyLarge" color={appColors.textSecondary}>
        {message}
      </AppText>
    </Sheet>
  );
}

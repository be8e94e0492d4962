import { useState } from 'react';
import { AppButton, Banner, ScrollIntoView } from '../../../components/ui';

export interface PasteButtonProps {
  isBusy: boolean;
  error?: string;
  onPaste(): void;
}

export function PasteButton({ isBusy, error, onPaste }: PasteButtonProps) {
  // The button moves when a place is chosen, and an earlier message must not scroll the form then.
  const [wasPressed, setPressed] = useState(false);
  const message = !!error && <Banner variant="warning" text={error} />;
  return (
    <>
      <AppButton
        label="Paste confirmation"
        icon="paste"
        variant="secondary"
        isBusy={isBusy}
        onPress={() => {
          setPressed(true);
          onPaste();
        }}
      />
      {message && wasPressed ? (
        <ScrollIntoView>{message}</ScrollIntoView>
      ) : (
        message
      )}
    </>
  );
}

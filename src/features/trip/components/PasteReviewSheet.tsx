import { useState } from 'react';
import { useClock } from '../../../components/clock';
import {
  AppButton,
  AppText,
  Banner,
  Sheet,
  Surface,
  TextField,
} from '../../../components/ui';
import type { Regional } from '../../../core/model';
import type { PasteResult } from '../../../core/paste';
import { appColors } from '../../../theme';
import { ChoiceList } from './ChoiceList';
import { DeadlineField, deadlineText } from './DeadlineField';
import { HighlightedText } from './HighlightedText';

interface PasteReviewSheetProps {
  pasted: PasteResult;
  regional: Regional;
  onUse(address: string, time: number | null): void;
  onClose(): void;
}

export function PasteReviewSheet({
  pasted,
  regional,
  onUse,
  onClose,
}: PasteReviewSheetProps) {
  const { now } = useClock();
  const [address, setAddress] = useState(pasted.address ?? '');
  const [time, setTime] = useState(pasted.time);
  // With choices, Use is there from the start, so that the rows stay under the finger.
  const hasChoices =
    pasted.addressChoices.length + pasted.timeChoices.length > 0;
  const hasSomething = hasChoices || address.trim() !== '' || time !== null;

  return (
    <Sheet
      title="Check the details"
      onClose={onClose}
      footer={
        <>
          {hasSomething && (
            <AppButton
              label="Use"
              onPress={() => onUse(address.trim(), time)}
            />
          )}
          <AppButton label="Close" variant="tertiary" onPress={onClose} />
        </>
      }
    >
      {pasted.address === null && pasted.addressChoices.length === 0 && (
        <Banner variant="warning" text="No address found" />
      )}
      <TextField
        label="Address"
        icon="pin"
        placeholder="Place or address"
        multiline
        submitBehavior="blurAndSubmit"
        value={address}
        onChangeText={setAddress}
      />
      <ChoiceList
        label="Addresses in the text"
        choices={pasted.addressChoices}
        filled={pasted.address}
        value={address}
        textOf={choice => choice}
        onChoose={setAddress}
      />
      <DeadlineField
        input={{ value: time, onChange: setTime }}
        regional={regional}
      />
      <ChoiceList
        label="Times in the text"
        choices={pasted.timeChoices}
        filled={pasted.time}
        value={time}
        textOf={choice => deadlineText(choice, now(), regional)}
        onChoose={setTime}
      />
      {pasted.time === null && (
        <AppText color={appColors.textSecondary}>
          Only a clear time for today or tomorrow is filled in.
        </AppText>
      )}
      <Surface>
        <HighlightedText text={pasted.rawText} highlights={pasted.highlights} />
      </Surface>
    </Sheet>
  );
}

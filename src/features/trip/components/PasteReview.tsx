import { useState } from 'react';
import {
  ActionButton,
  BottomPanel,
  NoticeBox,
  Paper,
  TypedField,
  Words,
} from '../../../components/ui';
import type { Regional } from '../../../core/model';
import type { PasteResult } from '../../../core/paste';
import { hue } from '../../../theme';
import { DeadlineField } from './DeadlineField';
import { MarkedText } from './MarkedText';

interface PasteReviewProps {
  pasted: PasteResult;
  regional: Regional;
  onUse(address: string, time: number | null): void;
  onClose(): void;
}

export function PasteReview({
  pasted,
  regional,
  onUse,
  onClose,
}: PasteReviewProps) {
  const [address, setAddress] = useState(pasted.address ?? '');
  const [time, setTime] = useState(pasted.time);
  const hasSomething = address.trim() !== '' || time !== null;

  return (
    <BottomPanel
      title="Check the details"
      onClose={onClose}
      buttons={
        <>
          {hasSomething && (
            <ActionButton
              label="Use"
              onPress={() => onUse(address.trim(), time)}
            />
          )}
          <ActionButton label="Close" weight="quiet" onPress={onClose} />
        </>
      }
    >
      {pasted.address === null && (
        <NoticeBox tint="caution" text="No address found" />
      )}
      <TypedField
        label="Address"
        glyph="pin"
        placeholder="Place or address"
        multiline
        submitBehavior="blurAndSubmit"
        value={address}
        onChangeText={setAddress}
      />
      <DeadlineField
        entry={{ value: time, onChange: setTime }}
        regional={regional}
      />
      {time === null && (
        <Words color={hue.softInk}>
          Only a clear time for today or tomorrow is filled in.
        </Words>
      )}
      <Paper>
        <MarkedText text={pasted.rawText} marks={pasted.highlights} />
      </Paper>
    </BottomPanel>
  );
}

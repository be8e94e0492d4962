import { hue } from '../../theme';
import { ActionButton } from './ActionButton';
import { BottomPanel } from './BottomPanel';
import { Words } from './Words';

interface ConfirmPanelProps {
  question: string;
  consequence: string;
  yes: string;
  no: string;
  onYes(): void;
  onNo(): void;
}

export function ConfirmPanel({
  question,
  consequence,
  yes,
  no,
  onYes,
  onNo,
}: ConfirmPanelProps) {
  return (
    <BottomPanel
      title={question}
      onClose={onNo}
      buttons={
        <>
          <ActionButton label={yes} weight="risky" onPress={onYes} />
          <ActionButton label={no} weight="quiet" onPress={onNo} />
        </>
      }
    >
      <Words as="prompt" color={hue.softInk}>
        {consequence}
      </Words>
    </BottomPanel>
  );
}

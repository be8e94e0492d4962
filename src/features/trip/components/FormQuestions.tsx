import { ConfirmPanel } from '../../../components/ui';

interface Answers {
  onYes(): void;
  onNo(): void;
}

export function ReplaceQuestion({
  runningName,
  ...answers
}: Answers & { runningName: string }) {
  return (
    <ConfirmPanel
      question="Replace the running trip?"
      consequence={`Your trip to ${runningName} will be cancelled, with its alerts.`}
      yes="Replace it"
      no="Keep it"
      {...answers}
    />
  );
}

export function DiscardQuestion(answers: Answers) {
  return (
    <ConfirmPanel
      question="Discard your changes?"
      consequence="They have not been saved."
      yes="Discard"
      no="Keep editing"
      {...answers}
    />
  );
}

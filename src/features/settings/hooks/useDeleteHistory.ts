import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCommands, useGetSnapshot, useRuntimeState } from '../../../store';
import {
  type DeleteHistoryProps,
  HISTORY_DELETED,
} from '../components/DeleteHistory';

export function useDeleteHistory(): DeleteHistoryProps {
  const commands = useCommands();
  const getSnapshot = useGetSnapshot();
  const isEmpty = useRuntimeState('history').length === 0;
  const isWriteFailing = useRuntimeState('isWriteFailing');
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleted'>('idle');

  function status() {
    if (step !== 'deleted') return step;
    // A running trip may end, and so enter History, while Settings is open.
    if (!isEmpty) return 'idle';
    return isWriteFailing ? 'failed' : 'deleted';
  }

  return {
    status: status(),
    onPress: () => setStep('confirming'),
    onCancel: () => setStep('idle'),
    async onConfirm() {
      setStep('idle');
      await commands.deleteAllHistory();
      setStep('deleted');
      if (!getSnapshot().isWriteFailing)
        AccessibilityInfo.announceForAccessibility(HISTORY_DELETED);
    },
  };
}

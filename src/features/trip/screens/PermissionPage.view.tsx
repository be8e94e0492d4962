import {
  ActionButton,
  BlankSlate,
  PageFrame,
  TitleBar,
} from '../../../components/ui';
import type { PermissionStep } from '../../../core/model';

const REASONS = {
  whileInUse: {
    glyph: 'locate',
    title: 'Where are you starting?',
    line: 'Your location is used to ask Apple Maps how long the drive takes.',
  },
  always: {
    glyph: 'car',
    title: 'Keep up while locked',
    line: 'With Always, the leave time follows you and the traffic during a trip, and stops when the trip ends.',
  },
  notifications: {
    glyph: 'bell',
    title: 'Hear when to go',
    line: 'One alert says to get ready, and a time-sensitive one says to leave, even in a Focus.',
  },
} as const;

interface PermissionPageViewProps {
  step: PermissionStep;
  isBusy: boolean;
  onContinue(): void;
  onBack(): void;
}

export function PermissionPageView({
  step,
  isBusy,
  onContinue,
  onBack,
}: PermissionPageViewProps) {
  return (
    <PageFrame
      bar={<TitleBar title="Permissions" onBack={onBack} />}
      footer={
        <ActionButton label="Continue" isBusy={isBusy} onPress={onContinue} />
      }
    >
      <BlankSlate {...REASONS[step]} />
    </PageFrame>
  );
}

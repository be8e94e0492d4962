import {
  AppButton,
  EmptyView,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import type { PermissionStep } from '../../../core/model';

const REASONS = {
  whileInUse: {
    icon: 'locate',
    title: 'Where are you starting?',
    description:
      'Your location is used to ask Apple Maps how long the drive takes.',
  },
  always: {
    icon: 'car',
    title: 'Keep up while locked',
    description:
      'With Always, the leave time follows you and the traffic during a trip, and stops when the trip ends.',
  },
  notifications: {
    icon: 'bell',
    title: 'Hear when to go',
    description:
      'One alert says to get ready, and another says to leave. Both are time-sensitive, to reach you in a Focus.',
  },
  alarms: {
    icon: 'bell',
    title: 'Hear it when muted',
    description: 'An alarm rings even when your iPhone is muted.',
  },
} as const;

export interface PermissionPageViewProps {
  step: PermissionStep;
  isBusy: boolean;
  onContinue(): void;
}

export function PermissionPageView({
  step,
  isBusy,
  onContinue,
}: PermissionPageViewProps) {
  return (
    <Screen
      header={<ScreenHeader title="Permissions" />}
      footer={
        <AppButton
          key={step}
          label="Continue"
          isBusy={isBusy}
          onPress={onContinue}
        />
      }
    >
      <EmptyView {...REASONS[step]} />
    </Screen>
  );
}

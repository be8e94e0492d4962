import type {
  PermissionStatus,
  PermissionStep,
  RunningTrip,
  Settings,
} from './model';

export const isLocationAllowed = (status: PermissionStatus | null) =>
  status?.location === 'always' || status?.location === 'whileInUse';

export const isLocationPrecise = (status: PermissionStatus | null) =>
  status?.isLocationPrecise ?? true;

/** The first question still open, among those not just `asked`. iOS offers Always only on top of While Using. */
export function nextPermissionStep(
  status: PermissionStatus,
  {
    hasAskedForAlways,
    hasAlarm,
  }: { hasAskedForAlways: boolean; hasAlarm: boolean },
  asked: readonly PermissionStep[],
): PermissionStep | null {
  const isOpen: Record<PermissionStep, boolean> = {
    whileInUse: status.location === 'notAsked',
    always: status.location === 'whileInUse' && !hasAskedForAlways,
    notifications: status.notifications === 'notAsked',
    alarms: status.alarms === 'notAsked' && hasAlarm,
  };
  const steps = Object.keys(isOpen) as PermissionStep[];
  return steps.find(step => isOpen[step] && !asked.includes(step)) ?? null;
}

/** The same outside the form, where the running trip or the default may want an alarm. */
export const openPermissionStep = (
  status: PermissionStatus | null,
  { hasAskedForAlways, defaultHasAlarm }: Settings,
  trip: RunningTrip | null,
  asked: readonly PermissionStep[] = [],
) =>
  status &&
  nextPermissionStep(
    status,
    { hasAskedForAlways, hasAlarm: trip?.hasAlarm || defaultHasAlarm },
    asked,
  );

/** "Allow Once" lapses, and then both location questions are open again. */
export const settingsAfterAsking = (
  settings: Settings,
  step: PermissionStep,
): Settings =>
  step === 'always' || step === 'whileInUse'
    ? { ...settings, hasAskedForAlways: step === 'always' }
    : settings;

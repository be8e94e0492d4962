import type { PermissionStatus, PermissionStep } from './model';

/** The first question still open. iOS offers "always" only on top of while-in-use. */
export function nextPermissionStep(
  permissionStatus: PermissionStatus,
  asked: readonly PermissionStep[],
): PermissionStep | null {
  const isOpen: Record<PermissionStep, boolean> = {
    whileInUse: permissionStatus.location === 'notAsked',
    always:
      permissionStatus.location === 'whileInUse' &&
      asked.includes('whileInUse'),
    notifications: permissionStatus.notifications === 'notAsked',
  };
  const steps = Object.keys(isOpen) as PermissionStep[];
  return steps.find(step => isOpen[step] && !asked.includes(step)) ?? null;
}

import type { Grants, PermissionStep } from './model';

/** The first question still open. iOS offers "always" only on top of while-in-use. */
export function nextPermissionStep(
  grants: Grants,
  asked: readonly PermissionStep[],
): PermissionStep | null {
  const isOpen: Record<PermissionStep, boolean> = {
    whileInUse: grants.location === 'notAsked',
    always: grants.location === 'whileInUse' && asked.includes('whileInUse'),
    notifications: grants.notifications === 'notAsked',
  };
  const steps = Object.keys(isOpen) as PermissionStep[];
  return steps.find(step => isOpen[step] && !asked.includes(step)) ?? null;
}

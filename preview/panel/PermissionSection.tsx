import type { PermissionStatus, PermissionStep } from '../../src/core/model';
import type { SimulationProps } from '../useSimulation';
import { Fieldset, Select, Toggle } from './controls';

const PROMPTS: [PermissionStep, string][] = [
  ['whileInUse', 'location'],
  ['always', 'always'],
  ['notifications', 'notifications'],
  ['alarms', 'alarms'],
];

export function PermissionSection({ simulation }: SimulationProps) {
  const { permissions } = simulation.phone;
  const { status, allows } = permissions;
  const set = (changes: Partial<PermissionStatus>) =>
    simulation.update(() => permissions.set(changes));
  return (
    <Fieldset title="Permissions">
      <Select
        label="Location"
        value={status.location}
        options={[
          ['notAsked', 'Not asked'],
          ['denied', 'Denied'],
          ['whileInUse', 'While using'],
          ['always', 'Always'],
        ]}
        onChange={location => set({ location })}
      />
      <Toggle
        label="Precise"
        isChecked={status.isLocationPrecise}
        onChange={isLocationPrecise => set({ isLocationPrecise })}
      />
      <Select
        label="Notifications"
        value={status.notifications}
        options={[
          ['notAsked', 'Not asked'],
          ['denied', 'Denied'],
          ['granted', 'Allowed'],
        ]}
        onChange={notifications => set({ notifications })}
      />
      <Toggle
        label="Time-sensitive"
        isChecked={status.isTimeSensitiveOn}
        onChange={isTimeSensitiveOn => set({ isTimeSensitiveOn })}
      />
      {status.alarms !== 'unavailable' && (
        <Select
          label="Alarms"
          value={status.alarms}
          options={[
            ['notAsked', 'Not asked'],
            ['denied', 'Denied'],
            ['granted', 'Allowed'],
          ]}
          onChange={alarms => set({ alarms })}
        />
      )}
      <p>When asked, allow:</p>
      {PROMPTS.map(([step, label]) => (
        <Toggle
          key={step}
          label={label}
          isChecked={allows[step]}
          onChange={isChecked =>
            simulation.update(() => (allows[step] = isChecked))
          }
        />
      ))}
    </Fieldset>
  );
}

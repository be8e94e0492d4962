import type { AppMode } from '../../src/api/standin/device';
import type { PermissionStatus, PermissionStep } from '../../src/core/model';
import {
  Buttons,
  Fieldset,
  type SectionProps,
  Select,
  Toggle,
} from './controls';

const PROMPTS: [PermissionStep, string][] = [
  ['whileInUse', 'location'],
  ['always', 'always'],
  ['notifications', 'notifications'],
];

export function PermissionSection({ simulation }: SectionProps) {
  const { permissions } = simulation.phone;
  const { status: permissionStatus, allows } = permissions;
  const set = (changes: Partial<PermissionStatus>) =>
    simulation.act(() => permissions.set(changes));
  return (
    <Fieldset title="Permissions">
      <Select
        label="Location"
        value={permissionStatus.location}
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
        isChecked={permissionStatus.isLocationPrecise}
        onChange={isLocationPrecise => set({ isLocationPrecise })}
      />
      <Select
        label="Notifications"
        value={permissionStatus.notifications}
        options={[
          ['notAsked', 'Not asked'],
          ['denied', 'Denied'],
          ['granted', 'Allowed'],
        ]}
        onChange={notifications => set({ notifications })}
      />
      <Toggle
        label="Time-sensitive"
        isChecked={permissionStatus.isTimeSensitiveOn}
        onChange={isTimeSensitiveOn => set({ isTimeSensitiveOn })}
      />
      <p>When asked, allow:</p>
      {PROMPTS.map(([step, label]) => (
        <Toggle
          key={step}
          label={label}
          isChecked={allows[step]}
          onChange={isChecked =>
            simulation.act(() => (allows[step] = isChecked))
          }
        />
      ))}
    </Fieldset>
  );
}

export function AppSection({ simulation }: SectionProps) {
  const { phone } = simulation;
  const switchTo = (mode: AppMode) => () =>
    simulation.act(() => phone.setMode(mode));
  return (
    <Fieldset title={`App: ${phone.mode}`}>
      <Buttons
        actions={
          phone.mode === 'open'
            ? {
                'Lock the phone': switchTo('background'),
                'Kill the app': switchTo('killed'),
              }
            : {
                'Open the app': switchTo('open'),
                'Kill the app': switchTo('killed'),
              }
        }
      />
      <Toggle
        label="Storage is full"
        isChecked={phone.storage.isFull}
        onChange={isFull =>
          simulation.act(() => (phone.storage.isFull = isFull))
        }
      />
    </Fieldset>
  );
}

export function ClipboardSection({ simulation }: SectionProps) {
  const { phone } = simulation;
  const copy = (text: string) =>
    simulation.act(
      () =>
        (phone.clipboard = text ? { kind: 'text', text } : { kind: 'empty' }),
    );
  return (
    <Fieldset title="Clipboard">
      <textarea
        aria-label="Clipboard"
        rows={3}
        value={phone.clipboard.kind === 'text' ? phone.clipboard.text : ''}
        onChange={event => copy(event.target.value)}
      />
    </Fieldset>
  );
}

import type { AppMode } from '../../src/api/standin/device';
import { HOME } from '../../src/api/standin/places';
import { directionsUrl, MAPS_APP_NAMES } from '../../src/core/mapsApps';
import { MAPS_APPS } from '../../src/core/model';
import type { SimulationProps } from '../useSimulation';
import { Buttons, Fieldset, Toggle } from './controls';

// Apple Maps is always offered.
const OPTIONAL_MAPS_APPS = MAPS_APPS.filter(app => app !== 'apple').map(
  app => ({
    name: MAPS_APP_NAMES[app],
    scheme: directionsUrl(app, HOME).replace(/:.*/, ''),
  }),
);

export function PhoneSection({ simulation }: SimulationProps) {
  const { phone } = simulation;
  const { permissions, storage, links } = phone;
  const switchTo = (mode: AppMode) => () =>
    simulation.update(() => phone.setMode(mode));
  const isOpen = phone.mode === 'open';
  return (
    <Fieldset title="Phone">
      <Buttons
        actions={{
          [isOpen ? 'Lock the phone' : 'Open the app']: switchTo(
            isOpen ? 'background' : 'open',
          ),
          'Kill the app': switchTo('killed'),
        }}
      />
      <Toggle
        label="Muted"
        isChecked={phone.isMuted}
        onChange={isOn => simulation.update(() => (phone.isMuted = isOn))}
      />
      <Toggle
        label="Focus"
        isChecked={phone.isFocusOn}
        onChange={isOn => simulation.update(() => (phone.isFocusOn = isOn))}
      />
      <Toggle
        label="Storage is full"
        isChecked={storage.isFull}
        onChange={isOn => simulation.update(() => (storage.isFull = isOn))}
      />
      <Toggle
        label="Has alarms (iOS 26.1)"
        isChecked={permissions.status.alarms !== 'unavailable'}
        onChange={isOn =>
          simulation.update(() =>
            permissions.set({ alarms: isOn ? 'notAsked' : 'unavailable' }),
          )
        }
      />
      <p>
        Installed:{' '}
        {OPTIONAL_MAPS_APPS.map(({ name, scheme }) => (
          <Toggle
            key={scheme}
            label={name}
            isChecked={links.schemes.has(scheme)}
            onChange={isOn =>
              simulation.update(() =>
                isOn ? links.schemes.add(scheme) : links.schemes.delete(scheme),
              )
            }
          />
        ))}
      </p>
    </Fieldset>
  );
}

import { DAY, HOUR, MINUTE } from '../../src/core/time/units';
import { clockText } from '../../src/core/time/wording';
import { SPEEDS } from '../simulation';
import type { SimulationProps } from '../useSimulation';
import { Buttons, Fieldset, Select, Toggle } from './controls';

export function ClockSection({ simulation }: SimulationProps) {
  const { phone } = simulation;
  const skip = (ms: number) => () => simulation.skip(ms);
  return (
    <Fieldset title={`Clock: ${clockText(phone.clock.now(), phone.regional)}`}>
      <Buttons
        actions={{
          '+1 min': skip(MINUTE),
          '+5 min': skip(5 * MINUTE),
          '+15 min': skip(15 * MINUTE),
          '+1 hour': skip(HOUR),
          '+1 day': skip(DAY),
        }}
      />
      <Select
        label="Speed"
        value={simulation.speed}
        options={[
          ['paused', 'Paused'],
          ['normal', 'Real time'],
          ['fast', `${SPEEDS.fast}×`],
          ['fastest', `${SPEEDS.fastest}×`],
        ]}
        onChange={speed => simulation.update(() => (simulation.speed = speed))}
      />
      <Toggle
        label="24-hour clock"
        isChecked={phone.regional.uses24HourClock}
        onChange={uses24HourClock =>
          simulation.update(() => phone.setRegional({ uses24HourClock }))
        }
      />
    </Fieldset>
  );
}

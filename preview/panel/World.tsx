import { AIRPORT, HOME } from '../../src/api/standin/places';
import { metresBetween } from '../../src/core/geo';
import { DAY, HOUR, MINUTE } from '../../src/core/time/units';
import { clockText } from '../../src/core/time/wording';
import { destinationOf } from '../../src/core/trip';
import {
  Buttons,
  Fieldset,
  type SectionProps,
  Select,
  Toggle,
} from './controls';

export function ClockSection({ simulation }: SectionProps) {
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
      <Toggle
        label="24-hour clock"
        isChecked={phone.regional.uses24HourClock}
        onChange={uses24HourClock =>
          simulation.act(() => phone.setRegional({ uses24HourClock }))
        }
      />
    </Fieldset>
  );
}

export function RoadSection({ simulation }: SectionProps) {
  const { positioning, maps } = simulation.phone;
  const trip = simulation.runtime?.snapshot().trip;
  const goal = trip ? destinationOf(trip) : AIRPORT;
  const { place } = positioning;
  const metres = metresBetween(place, goal);

  const moveBy = (change: number) => () => {
    // From the destination itself there is no line to follow, so go towards the north.
    const from = metres > 0 ? place : { ...goal, lat: goal.lat + 0.01 };
    const stretch = Math.max(0, metres + change) / metresBetween(from, goal);
    positioning.moveTo({
      lat: goal.lat + (from.lat - goal.lat) * stretch,
      lng: goal.lng + (from.lng - goal.lng) * stretch,
    });
  };

  return (
    <Fieldset title="Position and traffic">
      <p>
        {(metres / 1000).toFixed(1)} km from {goal.name}
      </p>
      <Buttons
        actions={{
          '5 km further': moveBy(5000),
          '5 km closer': moveBy(-5000),
          'Go there': () => positioning.moveTo(goal),
          'Go home': () => positioning.moveTo(HOME),
        }}
      />
      <Select
        label="Traffic"
        value={maps.congestion}
        options={[
          [1, 'Clear'],
          [1.25, 'Busy'],
          [2, 'Jammed'],
        ]}
        onChange={congestion =>
          simulation.act(() => (maps.congestion = congestion))
        }
      />
      <Select
        label="Signal"
        value={maps.mode}
        options={[
          ['ok', 'Good'],
          ['offline', 'None'],
          ['hang', 'No answer'],
          ['throttled', 'Throttled'],
          ['noRoute', 'No route'],
        ]}
        onChange={mode => simulation.act(() => (maps.mode = mode))}
      />
      <p>
        A move counts within 30 simulated seconds, and traffic within 5 minutes.
      </p>
    </Fieldset>
  );
}

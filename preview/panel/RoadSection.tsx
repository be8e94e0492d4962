import { AIRPORT, HOME } from '../../src/api/standin/places';
import { metresBetween } from '../../src/core/geo';
import type { GeoPoint } from '../../src/core/model';
import { destinationOf } from '../../src/core/trip';
import { pointTowards } from '../car';
import type { SimulationProps } from '../useSimulation';
import { Buttons, Fieldset, Select } from './controls';

export function RoadSection({ simulation }: SimulationProps) {
  const { phone, car, trip } = simulation;
  const { positioning, maps } = phone;
  const goal = trip ? destinationOf(trip) : AIRPORT;
  const kilometres = metresBetween(positioning.place, goal) / 1000;

  const jumpTo = (place: GeoPoint) =>
    simulation.update(() => {
      car.stop();
      positioning.moveTo(place);
    });
  const jumpBy = (metres: number) =>
    jumpTo(pointTowards(positioning.place, goal, metres));
  const toggleDriving = () =>
    simulation.update(() => (car.isDriving ? car.stop() : car.driveTo(goal)));

  return (
    <Fieldset title="Position and traffic">
      <p>
        <button onClick={toggleDriving}>
          {car.isDriving ? 'Stop driving' : 'Drive there'}
        </button>
        <span>
          {kilometres.toFixed(1)} km from {goal.name}
        </span>
      </p>
      <Buttons
        actions={{
          '5 km further': () => jumpBy(-5000),
          '5 km closer': () => jumpBy(5000),
          'Jump there': () => jumpTo(goal),
          'Jump home': () => jumpTo(HOME),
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
          simulation.update(() => (maps.congestion = congestion))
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
        onChange={mode => simulation.update(() => (maps.mode = mode))}
      />
      <p>
        The car moves as the clock runs. A move counts within 30 simulated
        seconds, and traffic within 5 minutes.
      </p>
    </Fieldset>
  );
}

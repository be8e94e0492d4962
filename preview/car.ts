import type { StandInPhone } from '../src/api/standin';
import { METRES_PER_SECOND } from '../src/api/standin/maps';
import { metresBetween } from '../src/core/geo';
import type { GeoPoint } from '../src/core/model';

/** In a straight line, and never past the goal. Negative metres lead away. */
export function pointTowards(from: GeoPoint, goal: GeoPoint, metres: number) {
  const distance = metresBetween(from, goal);
  // From the goal itself there is no line to follow, so go north.
  const along = distance > 0 ? from : { ...goal, lat: goal.lat + 0.01 };
  const share = Math.max(0, distance - metres) / metresBetween(along, goal);
  return {
    lat: goal.lat + (along.lat - goal.lat) * share,
    lng: goal.lng + (along.lng - goal.lng) * share,
  };
}

/** Carries the phone along, as fast as the traffic allows. */
export class SimulatedCar {
  private goal: GeoPoint | null = null;

  constructor(private readonly phone: StandInPhone) {}

  get isDriving() {
    return this.goal !== null;
  }

  driveTo(goal: GeoPoint) {
    this.goal = goal;
  }

  stop() {
    this.goal = null;
  }

  driveOneSecond() {
    const { goal } = this;
    if (!goal) return;
    const { positioning, maps } = this.phone;
    const metres = METRES_PER_SECOND / maps.congestion;
    if (metresBetween(positioning.place, goal) <= metres) this.stop();
    positioning.moveTo(pointTowards(positioning.place, goal, metres));
  }
}

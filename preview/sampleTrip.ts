import { AIRPORT, HOME } from '../src/api/standin/places';
import type { Ending, RunningTrip } from '../src/core/model';
import { MINUTE, SECOND, startOfMinute } from '../src/core/time/units';
import { destinationOf } from '../src/core/trip';
import { pointTowards } from './car';
import type { Simulation, Speed } from './simulation';

interface Step {
  caption: string;
  speed: Speed;
  start?(simulation: Simulation, trip: RunningTrip): void;
  isDone(progress: {
    state: RunningTrip['state'];
    elapsed: number;
    isDriving: boolean;
  }): boolean;
}

// Tapping "On my way" early is allowed, and hurries on to the drive.
const STEPS: Step[] = [
  {
    caption: 'A trip to the airport is saved.',
    speed: 'fastest',
    isDone: ({ state, elapsed }) => state !== 'relax' || elapsed >= 6 * MINUTE,
  },
  {
    caption: 'An errand takes you 5 km further away.',
    speed: 'fastest',
    start: ({ car }) => car.driveTo(pointTowards(HOME, AIRPORT, -5000)),
    isDone: ({ state, isDriving }) => state !== 'relax' || !isDriving,
  },
  {
    caption: 'Traffic builds up.',
    speed: 'fastest',
    start: ({ phone }) => (phone.maps.congestion = 1.25),
    isDone: ({ state }) => state !== 'relax',
  },
  {
    caption: 'Time to get ready.',
    speed: 'fastest',
    isDone: ({ state }) => state === 'leave' || state === 'onMyWay',
  },
  {
    caption: 'Time to leave.',
    speed: 'fast',
    isDone: ({ state, elapsed }) => state !== 'leave' || elapsed >= 30 * SECOND,
  },
  {
    caption: 'You drive off. The app notices by itself.',
    speed: 'fast',
    start: ({ car }, trip) => car.driveTo(destinationOf(trip)),
    isDone: ({ elapsed }) => elapsed >= MINUTE,
  },
  {
    caption: 'Traffic clears on the way.',
    speed: 'fastest',
    start: ({ phone }) => (phone.maps.congestion = 1),
    isDone: ({ isDriving }) => !isDriving,
  },
];

const ENDING_CAPTIONS: Record<Ending, string> = {
  arrived: 'You have arrived, and the trip is in History.',
  cancelled: 'The sample stopped: its trip was cancelled.',
  expired: 'The sample stopped: its trip expired.',
};

interface Playback {
  /** Null while the trip is being saved. */
  tripId: string | null;
  stepIndex: number;
  stepStartedAt: number;
  speedBefore: Speed;
}

/** Saves a trip, and from then on moves only the car, the traffic and the clock. */
export class SampleTrip {
  caption = '';
  private playback: Playback | null = null;

  constructor(private readonly simulation: Simulation) {}

  get isPlaying() {
    return this.playback !== null;
  }

  async play() {
    const playback: Playback = {
      tripId: null,
      stepIndex: -1,
      stepStartedAt: 0,
      speedBefore: this.simulation.speed,
    };
    this.playback = playback;
    this.resetPhone();
    const result = await this.saveTrip();
    if (this.playback !== playback) return;
    if (result?.kind === 'saved') playback.tripId = result.trip.id;
    else this.stop('The sample trip could not be saved.');
  }

  stop(caption = 'The sample stopped. Its trip is still running.') {
    if (!this.playback) return;
    this.simulation.speed = this.playback.speedBefore;
    this.simulation.car.stop();
    this.playback = null;
    this.caption = caption;
  }

  /** Starts the next step once this one is done. */
  advance() {
    const { playback, simulation } = this;
    const { runtime, phone, car } = simulation;
    if (!runtime) return this.stop('The sample stopped: the app was killed.');
    if (!playback?.tripId) return;

    const { trip, history } = runtime.snapshot();
    if (trip?.id !== playback.tripId) {
      const ended = history.find(({ id }) => id === playback.tripId);
      return this.stop(ENDING_CAPTIONS[ended?.state ?? 'cancelled']);
    }
    const now = phone.clock.now();
    const progress = {
      state: trip.state,
      elapsed: now - playback.stepStartedAt,
      isDriving: car.isDriving,
    };
    const current = STEPS[playback.stepIndex];
    if (current && !current.isDone(progress)) return;

    const next = STEPS[++playback.stepIndex];
    if (!next) return this.stop('The sample stopped: the car is parked.');
    playback.stepStartedAt = now;
    this.caption = next.caption;
    simulation.speed = next.speed;
    next.start?.(simulation, trip);
  }

  private resetPhone() {
    const { phone, car } = this.simulation;
    car.stop();
    phone.permissions.set({
      location: 'always',
      isLocationPrecise: true,
      notifications: 'granted',
    });
    phone.maps.mode = 'ok';
    phone.maps.congestion = 1;
    phone.setMode('open');
    phone.positioning.moveTo(HOME);
    this.simulation.appKey++;
  }

  private async saveTrip() {
    const { runtime, phone } = this.simulation;
    await runtime?.commands.cancelTrip();
    return runtime?.commands.saveTrip({
      destination: AIRPORT,
      deadline: startOfMinute(phone.clock.now()) + 85 * MINUTE,
      bufferMin: 5,
      warningMin: 15,
      hasAlarm: false,
      createdVia: 'form',
    });
  }
}

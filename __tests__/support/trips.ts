import { AIRPORT } from '../../src/api/standin/places';
import { lookAt } from '../../tools/replay/look';
import { Player } from '../../tools/replay/player';

const START = '2027-02-10T09:00:00+01:00';
const ZONE = 'Europe/Paris';

/** Due at minute 100 with a 30-minute drive: get ready at 50, leave at 60. */
export const SAVE = {
  at: 0,
  drive: 30,
  away: 20000,
  save: { deadline: 100, buffer: 10, warning: 10 },
};

export const NOTHING_LEFT = {
  state: null,
  tracking: false,
  activity: null,
  readyAlertAt: null,
  leaveAlertAt: null,
};

export class TestPhone extends Player {
  calls = [];

  constructor(start = START, zone = ZONE) {
    super(start, zone);
    this.phone.onCall = call => this.calls.push(call);
  }

  get look() {
    return lookAt(this);
  }

  get seen() {
    return this.runtime.snapshot();
  }

  get commands() {
    return this.runtime.commands;
  }

  /** The delivered alerts, as "leave 60". */
  get rung() {
    return this.alerts.map(
      ({ kind, at }) => `${kind} ${Number(at.toFixed(2))}`,
    );
  }

  async steps(...steps) {
    for (const step of steps) await this.play(step);
    return this;
  }

  request(changes = {}) {
    return {
      destination: AIRPORT,
      deadline: this.instantAt(100),
      bufferMin: 10,
      warningMin: 10,
      createdVia: 'form',
      ...changes,
    };
  }

  /** Lets time pass until the promise settles. */
  async outcomeOf(promise) {
    let outcome;
    promise.then(value => (outcome = { value }));
    await this.settle();
    for (let second = 0; !outcome && second < 60; second++)
      await this.phone.advanceBy(1000);
    return outcome.value;
  }

  relaunch() {
    return this.steps(
      { at: this.minute, app: 'kill' },
      { at: this.minute, app: 'open' },
    );
  }
}

export const opened = (...steps) =>
  new TestPhone().steps({ at: 0, app: 'open' }, ...steps);
export const saved = (...steps) => opened(SAVE, ...steps);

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

export const SAVE_WITH_ALARM = { ...SAVE, save: { ...SAVE.save, alarm: true } };

/** Steps along a straight road, on which Maps answers as for SAVE: 1.5 minutes a kilometre. */
export function driving(
  from,
  to,
  fromM,
  toM,
  { everySec = 15, minPerKm = 1.5 } = {},
) {
  const count = Math.round(((to - from) * 60) / everySec);
  return Array.from({ length: count }, (_, index) => {
    const share = (index + 1) / count;
    const away = fromM + (toM - fromM) * share;
    return {
      at: from + (to - from) * share,
      away,
      drive: (Math.abs(away) / 1000) * minPerKm,
    };
  });
}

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

  /** The delivered get-ready and leave alerts, as "leave 60". */
  get rung() {
    return this.ringsOf(this.phone.alerts, 'ready', 'leave');
  }

  get reminders() {
    return this.ringsOf(this.phone.alerts, 'reminder');
  }

  get alarmsRung() {
    return this.ringsOf(this.phone.alarms, 'ready', 'leave', 'reminder');
  }

  /** The words of each delivered alert. */
  get said() {
    return this.phone.alerts.delivered.map(
      ({ title, body }) => `${title}: ${body}`,
    );
  }

  /** The trips that have a notification or an alarm, pending or showing. */
  get alertedTripIds() {
    const { alerts, alarms } = this.phone;
    const held = [alerts, alarms].flatMap(({ pending, showing }) => [
      ...pending.values(),
      ...showing.values(),
    ]);
    return [...new Set(held.map(({ tripId }) => tripId))];
  }

  ringsOf({ delivered }, ...kinds) {
    return delivered
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ kind, at }) => `${kind} ${Number(this.minuteAt(at).toFixed(2))}`);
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
      hasAlarm: false,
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

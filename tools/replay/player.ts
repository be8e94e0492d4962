import type { MapsMode } from '../../src/api/standin/maps';
import { AIRPORT } from '../../src/api/standin/places';
import { SECOND } from '../../src/core/time/units';
import { destinationOf } from '../../src/core/trip';
import { TIME_TO_SAVE } from '../../src/features/voice/answerVoice';
import type { SaveRequest } from '../../src/runtime/commands/save';
import { Harness } from '../harness';
import { lookAt } from './look';

interface TripFields {
  deadline: number;
  buffer: number;
  warning: number;
  manualDrive?: number;
  alarm?: boolean;
}

type Terms = Pick<SaveRequest, 'spokenUntil'>;

/** Times are minutes from the start. The keys apply in this order. */
export interface ReplayStep {
  at: number;
  drive?: number;
  /** Follows `drive` until it is set. */
  expected?: number;
  maps?: MapsMode;
  delaySec?: number;
  location?: 'always' | 'whileInUse' | 'denied';
  /** Metres north and east of the destination. */
  away?: number;
  east?: number;
  accuracy?: number;
  app?: keyof typeof APP_MODES;
  save?: TripFields;
  edit?: Partial<TripFields>;
  do?: keyof typeof ACTIONS;
  look?: boolean;
}

/** Seconds of driving; `arriveBy` is null for current traffic. */
export type DriveQuote = (minute: number, arriveBy: number | null) => number;

const APP_MODES = {
  open: 'open',
  background: 'background',
  suspend: 'suspended',
  kill: 'killed',
} as const;

const ACTIONS = {
  onMyWay: 'markOnMyWay',
  notLeft: 'markNotLeft',
  cancel: 'cancelTrip',
} as const;

/** Acts out steps as the user and the world would. It holds no trip rule. */
export class Player extends Harness {
  readonly requests: number[] = [];
  readonly looks: ReturnType<typeof lookAt>[] = [];
  private drive: number | undefined;
  private expected: number | undefined;

  constructor(start: string, timeZone: string, quote?: DriveQuote) {
    super(start, timeZone);
    this.phone.maps.quote = arriveBy => {
      this.requests.push(this.minute);
      if (quote)
        return quote(
          this.minute,
          arriveBy === undefined ? null : this.minuteAt(arriveBy),
        );
      const minutes =
        arriveBy === undefined ? this.drive : (this.expected ?? this.drive);
      return Math.round(60 * (minutes ?? 0));
    };
  }

  get alerts() {
    return this.phone.alerts.delivered
      .filter(({ kind }) => kind !== 'notSaved')
      .map(({ at, kind }) => ({
        at: this.minuteAt(at),
        kind,
      }));
  }

  async play(step: ReplayStep) {
    const { phone } = this;
    const { away, app, save, edit, do: action } = step;
    await this.advanceTo(step.at);
    this.drive = step.drive ?? this.drive;
    this.expected = step.expected ?? this.expected;
    phone.maps.mode = step.maps ?? phone.maps.mode;
    if (step.delaySec !== undefined)
      phone.maps.delayMs = step.delaySec * SECOND;
    if (step.location)
      await this.act(() => phone.permissions.set({ location: step.location }));
    if (away !== undefined)
      await this.act(() => this.moveAway(away, step.east, step.accuracy));
    if (app) await this.act(() => this.switchApp(APP_MODES[app]));
    if (save) await this.command(terms => this.save(save, terms));
    if (edit) await this.command(terms => this.edit(edit, terms));
    if (action)
      await this.command(() => this.runtime.commands[ACTIONS[action]]());
    if (step.look) this.looks.push(lookAt(this));
  }

  private act(action: () => unknown) {
    action();
    return this.settle();
  }

  /** On screen if the app is open, and otherwise by voice. Not awaited, since it may wait for a later minute. */
  private command(run: (terms: Terms) => Promise<unknown>) {
    const { phone } = this;
    const start = (terms: Terms) =>
      this.runtime.commands.catchUp().then(() => run(terms));
    return this.act(() =>
      phone.mode === 'open'
        ? start({})
        : phone.duringIntent(() =>
            start({ spokenUntil: phone.clock.now() + TIME_TO_SAVE }),
          ),
    );
  }

  private switchApp(mode: (typeof APP_MODES)[keyof typeof APP_MODES]) {
    if (mode === 'open' || this.phone.mode !== 'killed')
      this.phone.setMode(mode);
  }

  private save(
    { deadline, buffer, warning, manualDrive, alarm }: TripFields,
    terms: Terms,
  ) {
    const isDenied = this.phone.permissions.status.location === 'denied';
    return this.runtime.commands.saveTrip({
      destination: AIRPORT,
      deadline: this.instantAt(deadline),
      bufferMin: buffer,
      warningMin: warning,
      hasAlarm: alarm ?? false,
      manualDriveMin: manualDrive,
      createdVia: 'form',
      pickedOrigin: isDenied ? this.phone.positioning.place : undefined,
      replacesTripId: this.runtime.snapshot().trip?.id,
      ...terms,
    });
  }

  private async edit(
    { deadline, buffer, warning, manualDrive, alarm }: Partial<TripFields>,
    terms: Terms,
  ) {
    const { trip } = this.runtime.snapshot();
    if (!trip) return;
    await this.runtime.commands.saveTrip({
      destination: destinationOf(trip),
      deadline:
        deadline === undefined ? trip.deadline : this.instantAt(deadline),
      bufferMin: buffer ?? trip.bufferMin,
      warningMin: warning ?? trip.warningMin,
      hasAlarm: alarm ?? trip.hasAlarm,
      manualDriveMin: manualDrive,
      createdVia: trip.createdVia,
      editsTripId: trip.id,
      ...terms,
    });
  }
}

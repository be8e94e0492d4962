import type { MapsMode } from '../../src/api/standin/maps';
import { AIRPORT } from '../../src/api/standin/places';
import { SECOND } from '../../src/core/time/units';
import { destinationOf } from '../../src/core/trip';
import { Harness } from '../harness';
import { lookAt } from './look';

interface TripFields {
  deadline: number;
  buffer: number;
  warning: number;
  manualDrive?: number;
}

/** Times are minutes from the start. The keys apply in this order. */
export interface ReplayStep {
  at: number;
  drive?: number;
  /** Follows `drive` until it is set. */
  expected?: number;
  maps?: MapsMode;
  delaySec?: number;
  location?: 'always' | 'whileInUse' | 'denied';
  /** Metres due north of the destination. */
  away?: number;
  accuracy?: number;
  app?: keyof typeof APP_MODES;
  save?: TripFields;
  edit?: Partial<TripFields>;
  do?: 'onMyWay' | 'cancel';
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
    return this.phone.alerts.delivered.map(({ at, kind }) => ({
      at: this.minuteAt(at),
      kind,
    }));
  }

  async play(step: ReplayStep) {
    const { phone } = this;
    const { save, edit } = step;
    await this.advanceTo(step.at);
    this.drive = step.drive ?? this.drive;
    this.expected = step.expected ?? this.expected;
    phone.maps.mode = step.maps ?? phone.maps.mode;
    if (step.delaySec !== undefined)
      phone.maps.delayMs = step.delaySec * SECOND;
    if (step.location)
      await this.act(() => phone.permissions.set({ location: step.location }));
    if (step.away !== undefined)
      await this.act(() => this.moveAway(step.away ?? 0, step.accuracy));
    if (step.app)
      await this.act(() => this.switchApp(APP_MODES[step.app ?? 'open']));
    if (save) await this.command(() => this.save(save));
    if (edit) await this.command(() => this.edit(edit));
    if (step.do === 'onMyWay')
      await this.command(() => this.runtime.commands.markOnMyWay());
    if (step.do === 'cancel')
      await this.command(() => this.runtime.commands.cancelTrip());
    if (step.look) this.looks.push(lookAt(this));
  }

  private act(action: () => unknown) {
    action();
    return this.settle();
  }

  /** Not awaited, since the command may be waiting for a later minute. */
  private command(run: () => Promise<unknown>) {
    return this.act(() =>
      this.phone.duringIntent(() => this.runtime.commands.catchUp().then(run)),
    );
  }

  private switchApp(mode: (typeof APP_MODES)[keyof typeof APP_MODES]) {
    if (mode === 'open' || this.phone.mode !== 'killed')
      this.phone.setMode(mode);
  }

  private save({ deadline, buffer, warning, manualDrive }: TripFields) {
    const isDenied =
      this.phone.permissions.permissionStatus.location === 'denied';
    return this.runtime.commands.saveTrip({
      destination: AIRPORT,
      deadline: this.instantAt(deadline),
      bufferMin: buffer,
      warningMin: warning,
      manualDriveMin: manualDrive,
      createdVia: 'form',
      pickedOrigin: isDenied ? this.phone.positioning.place : undefined,
      replacesTripId: this.runtime.snapshot().trip?.id,
    });
  }

  private async edit({
    deadline,
    buffer,
    warning,
    manualDrive,
  }: Partial<TripFields>) {
    const { trip } = this.runtime.snapshot();
    if (!trip) return;
    await this.runtime.commands.saveTrip({
      destination: destinationOf(trip),
      deadline:
        deadline === undefined ? trip.deadline : this.instantAt(deadline),
      bufferMin: buffer ?? trip.bufferMin,
      warningMin: warning ?? trip.warningMin,
      manualDriveMin: manualDrive,
      createdVia: trip.createdVia,
      editsTripId: trip.id,
    });
  }
}

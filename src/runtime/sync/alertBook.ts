import { alertOwedAt, alertWording } from '../../core/alerts';
import type { AlertKind, RunningTrip, ScheduledAlert } from '../../core/model';
import type { RuntimeStore } from '../runtimeStore';
import type { Guard } from '../reconciler';

/** Sets and withdraws alerts, and records what the phone has accepted. */
export class AlertBook {
  /** By alert id: the text that is known to be pending, or that the alert is known to have rung. */
  private readonly known = new Map<string, { pendingBody: string } | 'rung'>();

  constructor(private readonly store: RuntimeStore) {}

  forget() {
    this.known.clear();
  }

  async clear(tripId: string, guard: Guard) {
    await guard(this.store.phone.alerts.cancelAll(tripId));
    this.record(alert => alert.tripId === tripId);
  }

  async set(trip: RunningTrip, kind: AlertKind, guard: Guard) {
    const { store } = this;
    const scheduler = store.phone.alerts;
    const id = `${trip.id}.${kind}`;
    const accepted = store.state.alerts.find(alert => alert.id === id);
    const fireAt = alertOwedAt(trip, kind);
    if (fireAt === null) return accepted && this.withdraw(accepted, guard);

    const isAccepted = accepted?.fireAt === fireAt;
    if (isAccepted && (await this.hasRung(accepted, guard))) return;

    const known = this.known.get(id);
    const wording = alertWording(trip, kind, store.status.regional);
    if (
      isAccepted &&
      typeof known === 'object' &&
      known.pendingBody === wording.body
    )
      return;
    const systemRequestId = await guard(
      scheduler.schedule(trip.id, kind, fireAt, wording),
    );
    this.known.set(id, { pendingBody: wording.body });
    if (!isAccepted)
      this.record(alert => alert.id === id, {
        id,
        tripId: trip.id,
        kind,
        fireAt,
        systemRequestId,
      });
  }

  /** One that is due counts as rung, unless a lost write left the phone holding it for later. */
  private async hasRung(
    { id, fireAt, systemRequestId }: ScheduledAlert,
    guard: Guard,
  ) {
    if (fireAt > this.store.now()) return false;
    if (
      !this.known.has(id) &&
      (await guard(this.store.phone.alerts.isPending(systemRequestId)))
    )
      return false;
    this.known.set(id, 'rung');
    return true;
  }

  private async withdraw(accepted: ScheduledAlert, guard: Guard) {
    if (await this.hasRung(accepted, guard)) return;
    await guard(this.store.phone.alerts.cancel(accepted.systemRequestId));
    this.record(({ id }) => id === accepted.id);
  }

  private record(
    isOutdated: (alert: ScheduledAlert) => boolean,
    ...added: ScheduledAlert[]
  ) {
    const { alerts } = this.store.state;
    const kept = alerts.filter(alert => !isOutdated(alert));
    if (added.length > 0 || kept.length < alerts.length) {
      this.store.dispatch({
        type: 'alertsAccepted',
        alerts: [...kept, ...added],
      });
    }
  }
}

import { ALERT_KINDS, type AlertKind } from '../../core/model';
import type { AlertScheduler } from '../ports';
import NativePhone from './specs/NativePhone';

// iOS replaces a pending alert that has the same identifier, in one step.
const identifierOf = (tripId: string, kind: AlertKind) => `${tripId}/${kind}`;

const tripIdIn = (identifier: string) => identifier.replace(/\/[^/]*$/, '');

export const alerts: AlertScheduler = {
  async schedule(tripId, kind, fireAt, { title, body }) {
    const identifier = identifierOf(tripId, kind);
    const isTimeSensitive = kind === 'leave';
    await NativePhone.scheduleAlert(
      identifier,
      fireAt,
      title,
      body,
      isTimeSensitive,
    );
    return identifier;
  },

  cancel: identifier => NativePhone.removePendingAlerts([identifier]),

  async cancelAll(tripId) {
    const identifiers = ALERT_KINDS.map(kind => identifierOf(tripId, kind));
    // Pending first, so that one which rings in between is still cleared.
    await NativePhone.removePendingAlerts(identifiers);
    await NativePhone.removeDeliveredAlerts(identifiers);
  },

  async listTripIds() {
    const pending = await NativePhone.listPendingAlerts();
    const delivered = await NativePhone.listDeliveredAlerts();
    return [...new Set([...pending, ...delivered].map(tripIdIn))];
  },

  isPending: async identifier =>
    (await NativePhone.listPendingAlerts()).includes(identifier),
};

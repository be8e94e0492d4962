import { notificationId } from '../../core/alerts/ids';
import { ALERT_KINDS } from '../../core/model';
import type { AlertScheduler } from '../ports';
import NativePhone from './specs/NativePhone';

export const alerts: AlertScheduler = {
  schedule: alert =>
    NativePhone.scheduleAlert(
      alert.id,
      alert.fireAt,
      alert.title,
      alert.body,
      alert.urgency === 'timeSensitive',
      alert.hasOnMyWayButton ? alert.tripId : null,
    ),
  cancel: id => NativePhone.removeAlerts([id]),
  cancelAll: tripId =>
    NativePhone.removeAlerts(
      ALERT_KINDS.map(kind => notificationId(tripId, kind)),
    ),
  list: () => NativePhone.listAlerts(),
};

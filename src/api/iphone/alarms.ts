import { isAlertOf } from '../../core/alerts/ids';
import type { AlertScheduler } from '../ports';
import NativePhone from './specs/NativePhone';

export const alarms: AlertScheduler = {
  schedule: ({ id, fireAt, title }) =>
    NativePhone.scheduleAlarm(id, fireAt, title),
  cancel: id => NativePhone.cancelAlarm(id),
  async cancelAll(tripId) {
    const ids = (await NativePhone.listAlarms()).filter(id =>
      isAlertOf(tripId, id),
    );
    await Promise.all(ids.map(alarms.cancel));
  },
  list: async () =>
    (await NativePhone.listAlarms()).map(id => ({ id, isPending: true })),
};

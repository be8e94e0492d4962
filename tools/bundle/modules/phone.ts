import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import type { Spec } from '../../../src/api/iphone/specs/NativePhone';
import { metresBetween } from '../../../src/core/geo';
import type { AppProcess } from '../appProcess';
import type { FakeNotification } from '../device';

/** Apple Maps' answer is the straight line at this speed. */
export const METRES_PER_SECOND = 10;

const MAPS_CALL_MS = 1500;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const nativeError = (code = 'failed') =>
  Object.assign(new Error('The native call failed'), { code });

function mapsMethods(app: AppProcess) {
  return {
    findPlaces: text =>
      app.call(() => {
        const found = app.device.places.filter(({ name }) => name === text);
        if (found.length === 0) throw nativeError('notFound');
        return found;
      }, MAPS_CALL_MS),
    describePoint: (lat, lng) =>
      app.call(() => {
        const place = app.device.places.find(
          each => metresBetween(each, { lat, lng }) < 100,
        );
        if (!place) throw nativeError('notFound');
        return { name: place.name, address: place.address };
      }, MAPS_CALL_MS),
    fetchDriveSeconds: (fromLat, fromLng, lat, lng) =>
      app.call(
        () =>
          Math.round(
            metresBetween({ lat: fromLat, lng: fromLng }, { lat, lng }) /
              METRES_PER_SECOND,
          ),
        MAPS_CALL_MS,
      ),
  } satisfies Partial<Spec>;
}

function notificationMethods(app: AppProcess) {
  const { notifications, clock } = app.device;
  const list = (alerts: Map<string, FakeNotification>, isPending: boolean) =>
    [...alerts.values()].map(({ id, fireAt, body }) => ({
      id,
      fireAt,
      body,
      isPending,
    }));
  return {
    scheduleAlert: (id, fireAt, title, body, isTimeSensitive, onMyWayTripId) =>
      app.call(() =>
        notifications.add({
          id,
          fireAt,
          ringsAt: Math.max(fireAt, clock.now() + 100),
          title,
          body,
          isTimeSensitive,
          onMyWayTripId,
        }),
      ),
    removeAlerts: ids =>
      app.call(() => ids.forEach(id => notifications.remove(id))),
    // Two reads, as in NotificationScheduler.swift.
    listAlerts: async () => [
      ...(await app.call(() => list(notifications.pending, true))),
      ...(await app.call(() => list(notifications.delivered, false))),
    ],
  } satisfies Partial<Spec>;
}

function alarmMethods(app: AppProcess) {
  const { device } = app;
  const { alarms, notifications, clock } = device;
  const isAllowed = () => device.permissions.alarms === 'granted';
  const callAlarmKit = <Result>(work: () => Result) =>
    app.call(() => {
      if (device.isAlarmKitFailing) throw nativeError();
      return work();
    });
  return {
    scheduleAlarm: (id, fireAt, title) =>
      callAlarmKit(() => {
        if (!isAllowed()) throw nativeError();
        // A crash inside AlarmKit would then leave nothing to ring.
        if (
          ![...notifications.pending.values(), ...notifications.rung].some(
            alert => alert.fireAt === fireAt,
          )
        )
          device.faults.push(`"${title}" was set before its notification`);
        if (!UUID.test(id) || alarms.ids.includes(id)) {
          device.faults.push(`Alarm id ${id} is in use, or not a UUID`);
          throw nativeError();
        }
        alarms.add({
          id,
          fireAt,
          ringsAt: Math.max(fireAt, clock.now() + 5000),
          title,
        });
      }),
    cancelAlarm: id => callAlarmKit(() => alarms.remove(id)),
    listAlarms: () => callAlarmKit(() => (isAllowed() ? alarms.ids : [])),
  } satisfies Partial<Spec>;
}

function activityMethods(app: AppProcess) {
  const { device } = app;
  return {
    runningActivityTripId: () => app.call(() => device.activity?.tripId),
    startActivity: (tripId, json) =>
      app.call(() => {
        // In the background, only an intent that is still running may start one.
        if (![...device.requests].some(({ isFromSiri }) => isFromSiri))
          throw nativeError();
        device.activity = { tripId, state: JSON.parse(json) };
        return true;
      }),
    updateActivity: json =>
      app.call(() => {
        if (device.activity) device.activity.state = JSON.parse(json);
        return device.activity !== null;
      }),
    endActivities: () =>
      app.call(() => {
        device.activity = null;
      }),
  } satisfies Partial<Spec>;
}

function voiceMethods(app: AppProcess) {
  const { requests } = app.device;
  return {
    takeVoiceRequests: () =>
      app.call(() => {
        const waiting = [...requests].filter(({ isTaken }) => !isTaken);
        waiting.forEach(request => (request.isTaken = true));
        return waiting.map(({ id, json }) => ({ id, json }));
      }),
    answerVoiceRequest: (requestId, json) =>
      app.run(() =>
        [...requests]
          .find(({ id }) => id === requestId)
          ?.onReply(json === null ? null : JSON.parse(json)),
      ),
  } satisfies Partial<Spec>;
}

/** Stands where the app's Swift is. */
export function createPhoneModule(app: AppProcess, events: EventEmitter): Spec {
  const { device } = app;
  const subscribeTo = (name: string) => (listener: () => unknown) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const prompt = () =>
    app.call(() => {
      device.faults.push('A permission was requested with no window');
    });
  return {
    ...mapsMethods(app),
    ...notificationMethods(app),
    ...alarmMethods(app),
    ...activityMethods(app),
    ...voiceMethods(app),
    setRelaunchOnMove: isOn =>
      app.call(() => {
        device.isRelaunchOnMoveOn = isOn;
      }),
    beginBackgroundTask: name => app.run(() => app.beginBackgroundTask(name)),
    endBackgroundTask: name => app.run(() => app.endBackgroundTask(name)),
    readPermissions: () => app.call(() => ({ ...device.permissions })),
    requestLocation: prompt,
    requestNotifications: prompt,
    requestAlarms: prompt,
    readRegional: () => ({
      timeZone: 'Europe/London',
      locale: 'en-GB',
      uses24HourClock: true,
    }),
    makeUuid: () => randomUUID(),
    onPermissionsChange: subscribeTo('permissionsChange'),
    onRegionalChange: subscribeTo('regionalChange'),
    onVoiceRequest: subscribeTo('voiceRequest'),
  };
}

import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import type { Script } from 'node:vm';
import type { VoiceReply, VoiceRequest } from '../../src/api/ports';
import { metresBetween } from '../../src/core/geo';
import type { GeoPoint } from '../../src/core/model';
import { SECOND } from '../../src/core/time/units';
import { AppProcess } from './appProcess';
import type { FakeDevice, FakeNotification, QueuedRequest } from './device';
import { METRES_PER_SECOND } from './modules/phone';
import { runBundle } from './runBundle';

/** As in VoiceQueue.swift. */
const REQUEST_TIMEOUT = 20 * SECOND;
/** About what iOS takes for a significant change of place. */
const RELAUNCH_DISTANCE_M = 500;

/** What a driver can do without unlocking the phone. The app never gets a window. */
export class LockedPhone {
  private app: AppProcess | null = null;
  private readonly events = new EventEmitter();

  constructor(
    private readonly bundle: Script,
    private readonly device: FakeDevice,
  ) {}

  async waitUntil(instant: number, isDone = () => false) {
    const { clock } = this.device;
    await flushMicrotasks();
    while (!isDone() && clock.nextTimerAt() <= instant) {
      clock.moveTo(clock.nextTimerAt());
      clock.runNextTimer();
      await flushMicrotasks();
    }
    if (!isDone()) clock.moveTo(instant);
  }

  wait(ms: number) {
    return this.waitUntil(this.device.clock.now() + ms);
  }

  async driveTo(to: GeoPoint) {
    const from = this.device.position;
    const seconds = Math.round(metresBetween(from, to) / METRES_PER_SECOND);
    for (let second = 1; second <= seconds; second++) {
      this.device.position = {
        lat: from.lat + ((to.lat - from.lat) * second) / seconds,
        lng: from.lng + ((to.lng - from.lng) * second) / seconds,
      };
      const isFar = second * METRES_PER_SECOND >= RELAUNCH_DISTANCE_M;
      if (isFar && !this.app && this.device.isRelaunchOnMoveOn) this.launch();
      await this.wait(SECOND);
    }
  }

  tellSiri(request: VoiceRequest) {
    return this.send(request, true);
  }

  pressOnMyWay({ title, onMyWayTripId: tripId }: FakeNotification) {
    if (tripId === null) throw new Error(`"${title}" has no button`);
    return this.send({ kind: 'onMyWay', tripId }, false);
  }

  killApp() {
    this.app?.kill();
    this.app = null;
    this.events.removeAllListeners();
  }

  /** Everything that the app has started and not yet stopped. */
  leftRunning() {
    const { app, device } = this;
    const started = {
      watch: app?.watch,
      timers: app?.waiting.size,
      backgroundTasks: app?.backgroundTasks.size,
      activity: device.activity,
      notifications: device.notifications.ids.length,
      alarms: device.alarms.ids.length,
      relaunchOnMove: device.isRelaunchOnMoveOn,
    };
    return Object.entries(started).flatMap(([name, isLeft]) =>
      isLeft ? [name] : [],
    );
  }

  private launch() {
    this.app = new AppProcess(this.device);
    runBundle(this.bundle, this.app, this.events);
    this.app.suspendIfIdle();
  }

  /** Returns at the moment of the reply, or null at the time-out. */
  private async send(
    request: VoiceRequest,
    isFromSiri: boolean,
  ): Promise<VoiceReply | null> {
    const { requests, clock } = this.device;
    let result: VoiceReply | null = null;
    const queued: QueuedRequest = {
      id: randomUUID(),
      json: JSON.stringify(request),
      isFromSiri,
      isTaken: false,
      onReply: reply => {
        result = reply;
        requests.delete(queued);
        this.app?.suspendIfIdle();
      },
    };
    requests.add(queued);
    if (this.app) {
      this.app.resume();
      this.events.emit('voiceRequest');
    } else {
      this.launch();
    }
    await this.waitUntil(
      clock.now() + REQUEST_TIMEOUT,
      () => !requests.has(queued),
    );
    if (requests.has(queued)) queued.onReply(null);
    return result;
  }
}

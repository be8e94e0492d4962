import wire from '../../../../ios/Portable/Tests/PortableTests/wire.json';
import type { ActivityState } from '../../../core/model';
import type { VoiceReply, VoiceRequest } from '../../ports';

// The Swift tests read wire.json. These are the same messages under the
// app's types, so a change on either side fails a test.

const leave: ActivityState = {
  phase: 'leave',
  destinationName: 'Airport',
  targetAt: 1800000900000,
  readyAt: 1800000000000,
  leaveAt: 1800000900000,
  deadline: 1800003600000,
  etaAt: null,
  lateMin: null,
  bufferMin: 10,
  isEstimate: false,
  next: null,
};

export const activityStates = {
  relax: {
    ...leave,
    phase: 'relax',
    destinationName: 'Café "Zürich"',
    next: { at: leave.leaveAt, phase: 'leave' },
  },
  getReady: {
    ...leave,
    phase: 'getReady',
    next: { at: leave.leaveAt, phase: 'leave' },
  },
  leave,
  onMyWay: {
    ...leave,
    phase: 'onMyWay',
    targetAt: 1800003360000,
    etaAt: 1800003360000,
    lateMin: 6,
    next: { at: 1800001620000, phase: 'onMyWay' },
  },
} satisfies Record<ActivityState['phase'], ActivityState>;

export const voiceRequests = {
  start: { kind: 'start', place: 'the airport', deadline: 1800003600000 },
  returnHere: {
    kind: 'returnHere',
    deadline: 1800003600000,
    replaceTripId: 'trip-1',
  },
  onMyWay: { kind: 'onMyWay' },
  cancel: { kind: 'cancel' },
} satisfies Record<VoiceRequest['kind'], VoiceRequest>;

export const buttonRequest: VoiceRequest = {
  kind: 'onMyWay',
  tripId: 'trip-1',
};

export const voiceReplies = {
  done: { kind: 'done', speech: 'Leave at 17:32.' },
  confirm: { kind: 'confirm', speech: 'Replace it?', replaceTripId: 'trip-1' },
  askPlace: { kind: 'askAgain', speech: 'No such place.', field: 'place' },
  askDeadline: {
    kind: 'askAgain',
    speech: 'That has passed.',
    field: 'deadline',
  },
} satisfies Record<string, VoiceReply>;

export { wire };

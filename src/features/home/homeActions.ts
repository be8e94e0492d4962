import type { RunningTrip } from '../../core/model';
import type { NoticeAction } from '../shared/notices';

export type HomeAction =
  | 'newTrip'
  | 'repeat'
  | 'history'
  | 'settings'
  | 'onMyWay'
  | 'notLeft'
  | 'openInMaps'
  | 'edit'
  | 'requestArrival'
  | 'requestCancel'
  | 'keepTrip'
  | EndAction
  | NoticeAction;

/** The two ways to end a trip by hand. Neither can be undone. */
export type EndAction = 'arrive' | 'cancel';

/** Here "I'm here" is easily read as "mark this spot". */
export const isAtReturnSpot = (trip: RunningTrip) =>
  trip.createdVia === 'returnHere' &&
  trip.proximity !== 'away' &&
  !trip.hasBeenAway;

export const needsArrivalConfirmed = (trip: RunningTrip) =>
  trip.proximity === 'away' || isAtReturnSpot(trip);

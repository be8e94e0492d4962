import type { RecalculationFailure } from '../../core/traffic';
import type { Drive } from '../../core/model';

/** What the form can say about the trip before it is saved. */
export type TripPreview =
  | {
      kind: 'waiting';
      for: 'destination' | 'validFields' | 'permission' | 'origin' | 'maps';
    }
  | { kind: 'failed'; failure: RecalculationFailure | null }
  | {
      kind: 'ready';
      drive: Drive;
      leaveAt: number;
      readyAt: number;
      suggestedBufferMin: number | null;
    };

export const driveFailureText = (failure: RecalculationFailure | null) =>
  failure === 'noRoute'
    ? 'No driving route to this place'
    : "Can't get a drive time; check connection";

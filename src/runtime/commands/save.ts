import type { RunningTrip } from '../../core/model';
import {
  driveToSave,
  type Quote,
  type QuoteRequest,
  quoteStatus,
} from '../../core/quote';
import type { TripPlan } from '../../core/save';
import type { RecalculationFailure } from '../../core/traffic';
import {
  type DraftErrors,
  type TripDraft,
  validateDraft,
} from '../../core/validation';
import type { Locator } from '../locator';
import type { RuntimeStore } from '../runtimeStore';
import { withTimeout } from '../timeout';
import { quoteDrive } from './quote';

export interface SaveRequest
  extends
    TripDraft,
    Pick<QuoteRequest, 'createdVia' | 'editsTripId' | 'shownQuote'> {
  hasAlarm: boolean;
  /** The running trip that the user has agreed to replace. */
  replacesTripId?: string;
  /** Only from Siri, who says the result and waits no longer than this, so no trip may start after it. */
  spokenUntil?: number;
}

export type SaveResult =
  | { kind: 'saved'; trip: RunningTrip }
  | { kind: 'invalid'; errors: DraftErrors }
  | { kind: 'wouldReplace'; running: RunningTrip }
  | { kind: 'noOrigin' }
  | { kind: 'noDriveTime'; failure: RecalculationFailure | null }
  /** The trip being edited has ended. */
  | { kind: 'noTrip' }
  /** A later save began while this one waited for the phone. */
  | { kind: 'overtaken' };

const FAILURES: SaveResult['kind'][] = [
  'wouldReplace',
  'noOrigin',
  'noDriveTime',
];

export function createSaveTrip(store: RuntimeStore, locator: Locator) {
  let saves = 0;

  function conflictWith({
    editsTripId,
    replacesTripId,
  }: SaveRequest): SaveResult | null {
    store.dispatch({ type: 'timePassed' });
    const { trip } = store;
    if (editsTripId)
      return trip?.id === editsTripId ? null : { kind: 'noTrip' };
    return trip && trip.id !== replacesTripId
      ? { kind: 'wouldReplace', running: trip }
      : null;
  }

  /** It takes the latest fix along, so that a move since the preview is recalculated at once. */
  function currentQuote(plan: SaveRequest & TripPlan): Quote | null {
    const quote = plan.shownQuote;
    return quote && quoteStatus(quote, plan, store.now()) === 'current'
      ? { ...quote, fix: quote.fix && locator.lastKnown() }
      : null;
  }

  function quoteInTime(plan: SaveRequest & TripPlan) {
    const quote = quoteDrive(store, locator, plan);
    if (plan.spokenUntil === undefined) return quote;
    return withTimeout(
      store.phone.clock,
      plan.spokenUntil - store.now(),
      quote,
    ).catch(() => 'timeout' as const);
  }

  async function commit(
    plan: SaveRequest & TripPlan,
    isSpoken: boolean,
  ): Promise<SaveResult> {
    const save = ++saves;
    const shown = currentQuote(plan);
    const askedAt = shown?.drive?.trafficComputedAt ?? store.now();
    store.dispatch({ type: 'recalculationAbandoned' });

    const quote = shown ?? (await quoteInTime(plan));
    if (save !== saves) return { kind: 'overtaken' };
    if (quote === 'timeout' || store.now() > (plan.spokenUntil ?? Infinity))
      return { kind: 'noDriveTime', failure: 'timeout' };
    if (!quote) return { kind: 'noOrigin' };
    const drive = driveToSave(quote, plan.manualDriveMin);
    if (!drive) return { kind: 'noDriveTime', failure: quote.failure };
    const conflict = conflictWith(plan);
    if (conflict) return conflict;

    const id = plan.editsTripId ?? store.phone.newUuid();
    store.dispatch({
      type: 'saved',
      save: { id, plan, drive, quote, askedAt, isSpoken },
    });
    return store.trip
      ? { kind: 'saved', trip: store.trip }
      : { kind: 'noTrip' };
  }

  return async function saveTrip(request: SaveRequest): Promise<SaveResult> {
    const { destination, deadline } = request;
    const errors = validateDraft(request, store.now());
    if (!destination || deadline === null || Object.keys(errors).length > 0)
      return { kind: 'invalid', errors };
    const conflict = conflictWith(request);
    if (conflict) return conflict;

    const isSpoken = request.spokenUntil !== undefined;
    // The trip takes this watch over, since iOS keeps an app running only for one begun on screen.
    const result = await locator.whileWatching('coarse', () =>
      commit({ ...request, destination, deadline }, isSpoken),
    );
    if (FAILURES.includes(result.kind)) {
      store.dispatch({
        type: 'saveFailed',
        destinationName: destination.name,
        isEdit: request.editsTripId !== undefined,
        isSpoken,
      });
    }
    return result;
  };
}

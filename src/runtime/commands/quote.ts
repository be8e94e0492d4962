import { isLocationAllowed } from '../../core/permissions';
import { type Quote, quoteQuestion, type QuoteRequest } from '../../core/quote';
import { driveAtSpot } from '../../core/returnTrip';
import { trafficResult } from '../../core/traffic';
import type { Locator } from '../locator';
import type { RuntimeStore } from '../runtimeStore';
import { fetchTraffic } from '../traffic';

/** The drive for a preview or a save. Null when there is no origin to ask from. */
export async function quoteDrive(
  store: RuntimeStore,
  locator: Locator,
  request: QuoteRequest,
): Promise<Quote | null> {
  const fix = request.pickedOrigin
    ? null
    : await locator.whileWatching('near', locator.bestFix);
  const { running, permissionStatus } = store.state;
  const edited = running?.trip.id === request.editsTripId ? running : null;
  const question = quoteQuestion(
    request,
    edited,
    {
      fix,
      mayLocate: isLocationAllowed(permissionStatus),
    },
    store.now(),
  );
  if (!question) return null;

  const drive = driveAtSpot(request.createdVia, question, store.now());
  if (drive) return { question, fix, drive, failure: null };
  const report = await fetchTraffic(store.phone, question);
  return { question, fix, ...trafficResult(question, report, store.now()) };
}

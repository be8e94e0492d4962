import type { MapsFailure } from '../../core/model';
import { MapsError, type MapsProvider } from '../ports';
import NativePhone from './specs/NativePhone';

const FAILURE_BY_CODE = new Map<unknown, MapsFailure>([
  ['timeout', 'timeout'],
  ['throttled', 'throttled'],
  ['notFound', 'noRoute'],
]);

const codeOf = (error: unknown) => (error as { code?: unknown } | null)?.code;

// MapKit has no single error for being offline, so that is whatever is left.
function throwAsMapsError(error: unknown): never {
  throw new MapsError(FAILURE_BY_CODE.get(codeOf(error)) ?? 'offline');
}

export const maps: MapsProvider = {
  search: (text, near) =>
    NativePhone.findPlaces(text, near?.lat ?? null, near?.lng ?? null).catch(
      error => (codeOf(error) === 'notFound' ? [] : throwAsMapsError(error)),
    ),

  describe: ({ lat, lng }) =>
    NativePhone.describePoint(lat, lng).catch(throwAsMapsError),

  async getDriveTime(origin, dest, arriveBy) {
    const driveSec = await NativePhone.fetchDriveSeconds(
      origin.lat,
      origin.lng,
      dest.lat,
      dest.lng,
      arriveBy ?? null,
    ).catch(throwAsMapsError);
    return { driveSec, computedAt: Date.now() };
  },
};

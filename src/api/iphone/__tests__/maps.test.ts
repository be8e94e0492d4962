import { MapsError } from '../../ports';
import { maps } from '../maps';
import { native, nativeError } from './nativeBoundary';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

const home = { lat: 51.5, lng: 0 };
const airport = { lat: 51.47, lng: -0.45 };

afterEach(() => jest.restoreAllMocks());

test('search passes the region, or none', async () => {
  const places = [{ name: 'Heathrow', address: 'Hounslow', ...airport }];
  native.findPlaces.mockResolvedValue(places);

  expect(await maps.search('airport', home)).toEqual(places);
  await maps.search('airport', null);

  expect(native.findPlaces.mock.calls).toEqual([
    ['airport', 51.5, 0],
    ['airport', null, null],
  ]);
});

test('finding nothing is an empty list', async () => {
  native.findPlaces.mockRejectedValue(nativeError('notFound'));
  expect(await maps.search('zzz', home)).toEqual([]);
});

test('describe names a point', async () => {
  const description = { name: '1 Main St', address: '1 Main St, London' };
  native.describePoint.mockResolvedValue(description);
  expect(await maps.describe(airport)).toEqual(description);
  expect(native.describePoint).toHaveBeenCalledWith(51.47, -0.45);
});

test('a drive time is dated when it arrives', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(5000);
  native.fetchDriveSeconds.mockResolvedValueOnce(1799.2).mockResolvedValue(0);

  expect(await maps.getDriveTime(home, airport)).toEqual({
    driveSec: 1799.2,
    computedAt: 5000,
  });
  expect((await maps.getDriveTime(home, airport, 9000)).driveSec).toBe(0);
  expect(native.fetchDriveSeconds.mock.calls).toEqual([
    [51.5, 0, 51.47, -0.45, null],
    [51.5, 0, 51.47, -0.45, 9000],
  ]);
});

const calls = {
  search: () => maps.search('airport', home),
  describe: () => maps.describe(home),
  getDriveTime: () => maps.getDriveTime(home, airport),
};

async function reasonOf(call: () => Promise<unknown>, rejection: unknown) {
  native.findPlaces.mockRejectedValue(rejection);
  native.describePoint.mockRejectedValue(rejection);
  native.fetchDriveSeconds.mockRejectedValue(rejection);
  const error = await call().catch(thrown => thrown);
  expect(error).toBeInstanceOf(MapsError);
  return (error as MapsError).reason;
}

describe.each(Object.entries(calls))('%s', (_name, call) => {
  test.each(['timeout', 'throttled', 'offline'])('reports %s', async code => {
    expect(await reasonOf(call, nativeError(code))).toBe(code);
  });

  test.each([nativeError('failed'), new Error('No code'), null])(
    'treats %p as offline',
    async rejection => {
      expect(await reasonOf(call, rejection)).toBe('offline');
    },
  );
});

test.each([calls.describe, calls.getDriveTime])(
  'no result is no route (%#)',
  async call => {
    expect(await reasonOf(call, nativeError('notFound'))).toBe('noRoute');
  },
);

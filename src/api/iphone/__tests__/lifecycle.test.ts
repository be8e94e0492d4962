import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from '../lifecycle';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

function heardOf(launchState: AppStateStatus, ...states: AppStateStatus[]) {
  AppState.currentState = launchState;
  const heard: boolean[] = [];
  lifecycle.onChange(isForeground => heard.push(isForeground));
  const report = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  states.forEach(state => (report as (to: AppStateStatus) => void)(state));
  return heard;
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('%s is foreground: %p', (state, isForeground) => {
  AppState.currentState = state;
  expect(lifecycle.isForeground()).toBe(isForeground);
});

test('a prompt is no departure, but its end is reported', () => {
  expect(heardOf('active', 'inactive', 'active')).toEqual([true]);
});

test('leaving and coming back are each reported once', () => {
  expect(heardOf('active', 'inactive', 'background', 'active')).toEqual([
    false,
    true,
  ]);
});

test('opening the app after a launch by Siri reports only the opening', () => {
  expect(heardOf('background', 'background', 'active')).toEqual([true]);
});

test('stopping unsubscribes', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  lifecycle.onChange(() => {})();
  expect(remove).toHaveBeenCalled();
});

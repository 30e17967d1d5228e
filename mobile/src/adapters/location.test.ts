import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { backgroundLocation } from './backgroundLocation';
import { location } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const DENIED = { granted: false, status: 'denied', canAskAgain: true };

function mockResult(nativeFunction: unknown, result: unknown): void {
  (nativeFunction as jest.Mock).mockResolvedValue(result);
}

function buildLocation(latitude: number, longitude: number): object {
  return { coords: { latitude, longitude } };
}

afterEach(() => jest.useRealTimers());

describe('location', () => {
  test.each([
    ['granted', GRANTED],
    ['undetermined', { ...DENIED, status: 'undetermined' }],
    ['denied', DENIED],
    ['blocked', { ...DENIED, canAskAgain: false }],
  ])('getPermission returns %s', async (expectedState, response) => {
    mockResult(Location.getForegroundPermissionsAsync, response);

    expect(await location.getPermission()).toBe(expectedState);
  });

  test('getPosition returns a recent position without measuring', async () => {
    mockResult(Location.getLastKnownPositionAsync, buildLocation(47.2, -1.5));

    expect(await location.getPosition()).toEqual({ lat: 47.2, lon: -1.5 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('getPosition rejects when no position arrives before the timeout', async () => {
    jest.useFakeTimers();
    mockResult(Location.getLastKnownPositionAsync, null);
    mockResult(Location.getCurrentPositionAsync, new Promise(() => undefined));

    const assertion = expect(location.getPosition()).rejects.toThrow('No position');
    await jest.advanceTimersByTimeAsync(10_000);

    await assertion;
  });
});

describe('backgroundLocation', () => {
  test('requestPermission stops at a refused foreground permission', async () => {
    mockResult(Location.requestForegroundPermissionsAsync, DENIED);

    expect(await backgroundLocation.requestPermission()).toBe('denied');
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the task reports the latest position of a batch', async () => {
    const onPosition = jest.fn();
    backgroundLocation.defineTask(onPosition);
    const [, runTask] = (TaskManager.defineTask as jest.Mock).mock.lastCall;

    await runTask({ data: { locations: [buildLocation(47, -1), buildLocation(48, -2)] } });

    expect(onPosition.mock.calls).toEqual([[{ lat: 48, lon: -2 }]]);
  });

  test.each([
    [1, true],
    [0, false],
  ])('stop makes %i native calls when registration is %s', async (callCount, isRegistered) => {
    mockResult(TaskManager.isTaskRegisteredAsync, isRegistered);

    await backgroundLocation.stop();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});

import NetInfo from '@react-native-community/netinfo';
import { network } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

test('disables the reachability check on import', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ type: 'none', isConnected: false }, true],
  [{ type: 'unknown', isConnected: false }, false],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, false],
])('isOffline for %j is %s', async (state, expected) => {
  NetInfo.fetch.mockResolvedValue(state);

  expect(await network.isOffline()).toBe(expected);
});

test('subscribe passes each change to the listener as a boolean', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ type: 'none' });
  emitState({ type: 'cellular' });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('subscribe returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});

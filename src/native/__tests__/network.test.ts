import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().onChange(listener);
  // With its probe off, the library always calls an iPhone's internet unreachable.
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('no third party is probed', () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

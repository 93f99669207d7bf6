import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const emitState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

it.each([
  [{ type: 'none', isConnected: false }, true],
  [{ type: 'unknown', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true, isInternetReachable: false }, false],
])('reads %j as offline: %s', (state, expected) => {
  const network = createNetwork();

  emitState(state);

  expect(network.isOffline()).toBe(expected);
});

it('reports a change of connectivity, and not a change of network', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  emitState({ isConnected: true, type: 'cellular' });
  emitState({ isConnected: false, type: 'none' });

  expect(listener).toHaveBeenCalledTimes(1);
});

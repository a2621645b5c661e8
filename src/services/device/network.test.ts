import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

function recordConnectionChanges(connectedStates) {
  const changes = [];
  createNetworkService().watchConnection((isOnline) => changes.push(isOnline));
  const [notifyListener] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of connectedStates) notifyListener({ isConnected });
  return changes;
}

test('reports the first state and each change, without repeats', () => {
  expect(recordConnectionChanges([true, true, false, true])).toEqual([true, false, true]);
});

test('an unknown state counts as online', () => {
  expect(recordConnectionChanges([null])).toEqual([true]);
});

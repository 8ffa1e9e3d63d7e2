import {DeviceEventEmitter, NativeModules} from 'react-native';

// The library's JavaScript runs unchanged; only its native module is mocked.
NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
};
const {createNetwork} = require('./network');

async function subscribe() {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);
  await new Promise(setImmediate);
  return {listener, unsubscribe};
}

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test('reports the current state', async () => {
  const {listener} = await subscribe();
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', async () => {
  const {listener} = await subscribe();
  emitState({type: 'none', isConnected: false});
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('stops reporting after unsubscribe', async () => {
  const {listener, unsubscribe} = await subscribe();
  unsubscribe();
  emitState({type: 'none', isConnected: false});
  expect(listener).not.toHaveBeenCalledWith(false);
});

test('makes no reachability request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
  await subscribe();
  expect(fetchSpy).not.toHaveBeenCalled();
});

import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default the library polls a Google URL.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // An unknown state (null) counts as online: only a request can tell.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

import * as keyValueStore from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {StyleSheet, View} from 'react-native';
import {createFakeDevice} from '../../adapters/createFakeDevice.js';
import {chooseFile} from '../browserFiles.js';
import {renderPdf} from '../toolsClient.js';

function createIndexedDbStorage(storageId) {
  const store = keyValueStore.createStore(`routebook-${storageId}`, 'entries');
  return {
    get: key => keyValueStore.get(key, store),
    set: (key, value) => keyValueStore.set(key, value, store),
    delete: key => keyValueStore.del(key, store),
    keys: () => keyValueStore.keys(store),
  };
}

/** A browser cannot set the header, so the preview's proxy moves the token. */
function openSocket(url, token) {
  const socketUrl = new URL(url);
  socketUrl.searchParams.set('token', token);
  return new WebSocket(socketUrl);
}

function Viewfinder({style}) {
  return <View style={[styles.viewfinder, style]} />;
}

/** The fake phone in a browser tab. Its data and conditions survive a reload. */
export function createBrowserDevice({storageId, options, onShare}) {
  const optionsKey = `device-${storageId}`;
  const {config, ...initialState} = {
    config: {defaultServerUrl: window.location.origin},
    languageTags: [...navigator.languages],
    ...JSON.parse(sessionStorage.getItem(optionsKey)),
    ...options,
  };
  const device = createFakeDevice(
    {
      storage: createIndexedDbStorage(storageId),
      isSavedOnCommit: true,
      loadSqlJs: () => initSqlJs({locateFile: () => sqlWasmUrl}),
      openSocket,
      renderPdf,
      chooseFile,
      Viewfinder,
      onShare,
      onCrashReport: error => console.error('Crash report:', error),
    },
    {config, ...initialState},
  );

  function saveOptions(state) {
    sessionStorage.setItem(optionsKey, JSON.stringify({config, ...state}));
  }
  saveOptions(device.controls.getState());
  device.controls.subscribeToState(saveOptions);
  return device;
}

const styles = StyleSheet.create({
  viewfinder: {backgroundColor: '#23262d'},
});

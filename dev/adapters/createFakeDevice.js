import {createDeviceState} from './deviceState.js';
import {createFakeConnectivity} from './fakeConnectivity.js';
import {createFakeDatabase} from './fakeDatabase.js';
import {createFakeFiles} from './fakeFiles.js';
import {createFakeLocation, createFakeScanner} from './fakeSensors.js';

const DEFAULT_CONFIG = {
  defaultServerUrl: null,
  isCleartextAllowed: true,
  appVersion: '1.0.0',
};

function createFakeSettings(storage) {
  return {
    getItem: async key => (await storage.get(`setting:${key}`)) ?? null,
    async setItem(key, text) {
      if (typeof text !== 'string') {
        throw new Error(`The value of setting "${key}" must be a string`);
      }
      await storage.set(`setting:${key}`, text);
    },
    async removeItem(key) {
      await storage.delete(`setting:${key}`);
    },
  };
}

function createFakeKeychain(storage) {
  return {
    getToken: async () => (await storage.get('token')) ?? null,
    async setToken(token) {
      await storage.set('token', token);
    },
    async removeToken() {
      await storage.delete('token');
    },
  };
}

/**
 * Assembles every fake adapter. `platform` holds what Node and the browser do
 * differently: `storage` (a Map, or one with asynchronous methods), `loadSqlJs`,
 * `isSavedOnCommit`, `openSocket`, `renderPdf`, `chooseFile`, `Viewfinder` and,
 * optionally, `onShare` and `onCrashReport`.
 */
export function createFakeDevice(platform, {config, ...initialState} = {}) {
  const deviceState = createDeviceState(initialState);
  const records = {
    requests: [],
    shares: [],
    phoneCalls: [],
    openedMaps: [],
    appSettingsOpenCount: 0,
    locationCalls: [],
    crashReports: [],
    crashUserId: null,
  };
  const context = {...platform, deviceState, records};
  const database = createFakeDatabase(context);
  const files = createFakeFiles(context);

  const adapters = {
    ...createFakeConnectivity(context),
    ...files.adapters,
    database: database.adapter,
    settings: createFakeSettings(platform.storage),
    keychain: createFakeKeychain(platform.storage),
    location: createFakeLocation(context),
    scanner: createFakeScanner(context),
    linking: {
      async callPhone(phone) {
        records.phoneCalls.push(phone);
      },
      async openMaps(destination) {
        records.openedMaps.push(destination);
      },
      async openAppSettings() {
        records.appSettingsOpenCount += 1;
      },
    },
    locale: {
      getLanguageTags: () => deviceState.get().languageTags,
      getCurrency: () => deviceState.get().currency,
    },
    crashReporter: {
      setUserId(id) {
        records.crashUserId = id;
      },
      reportError(error) {
        records.crashReports.push(error);
        platform.onCrashReport?.(error);
      },
    },
    config: {...DEFAULT_CONFIG, ...config},
  };

  const controls = {
    ...database.controls,
    ...files.controls,
    records,
    getState: deviceState.get,
    setState: deviceState.update,
    subscribeToState: deviceState.subscribe,
    setOnline: isOnline => deviceState.update({isOnline}),
  };

  return {adapters, controls};
}

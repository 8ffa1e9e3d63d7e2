import {appState} from './appState';
import {createConfig} from './config';
import {createCrashReporter} from './crashReporter';
import {database} from './database';
import {files} from './files';
import {http} from './http';
import {keychain} from './keychain';
import {linking} from './linking';
import {locale} from './locale';
import {location} from './location';
import {createNetwork} from './network';
import {pdf} from './pdf';
import {scanner} from './scanner';
import {createSettings} from './settings';
import {share} from './share';
import {socket} from './socket';

/** Everything that the app needs from the device. No other module imports a device library. */
export function createNativeAdapters() {
  return {
    // First, so that a failure in the others is reported.
    crashReporter: createCrashReporter(),
    appState,
    config: createConfig(),
    database,
    files,
    http,
    keychain,
    linking,
    locale,
    location,
    network: createNetwork(),
    pdf,
    scanner,
    settings: createSettings(),
    share,
    socket,
  };
}

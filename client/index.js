// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/adapters';
import {App} from './src/App';

const adapters = createNativeAdapters();

function Root() {
  return createElement(App, {adapters});
}

AppRegistry.registerComponent(appName, () => Root);

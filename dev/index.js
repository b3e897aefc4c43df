// The entry point of debug builds on Android and iOS.
import 'react-native-get-random-values';
import {AppRegistry, TurboModuleRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {createDeviceDependencies} from '../src/platform/createDeviceDependencies';
import {createDevApp} from './createDevApp';

const DEV_SERVER_PORT = 8000;

// The dev server runs beside Metro, so it has the host that served this bundle.
const {scriptURL} =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const apiBaseUrl = `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;

const DevApp = createDevApp(createDeviceDependencies(apiBaseUrl));

AppRegistry.registerComponent(appName, () => DevApp);

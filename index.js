// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import {API_BASE_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createDeviceDependencies} from './src/platform/createDeviceDependencies';

const dependencies = createDeviceDependencies(API_BASE_URL);

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);

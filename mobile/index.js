// Defines crypto.getRandomValues, which uuid requires and Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createNativeServices } from './src/native/adapters/createNativeServices';

const App = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => App);

import './src/adapters/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/adapters/phone/createPhoneServices';
import { createApp } from './src/app/createApp';

// Android can recreate the activity within one process. The storage must keep its single writer.
const App = createApp(createPhoneServices());

AppRegistry.registerComponent(appName, () => App);

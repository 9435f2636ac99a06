import '../../src/adapters/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createPhoneServices } from '../../src/adapters/phone/createPhoneServices';
import { createApp } from '../../src/app/createApp';
import { ControlPanel } from './ControlPanel';
import { createStandIns } from './createStandIns';

const standIns = createStandIns(createPhoneServices());
const App = createApp(standIns.services);

function AppWithControlPanel() {
  return (
    <>
      <App />
      <ControlPanel standIns={standIns} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => AppWithControlPanel);

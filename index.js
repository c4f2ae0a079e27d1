import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

// Android also evaluates this module without a UI, when it delivers a reminder in the background.
services.notifier.registerBackgroundHandler();

AppRegistry.registerComponent(appName, () => {
  services.notifier.registerForegroundHandler();
  return Root;
});

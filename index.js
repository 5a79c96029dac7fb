// Entry point of release builds. Debug builds load dev/index.js.
import { AppRegistry } from 'react-native';

import { apiUrl, name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices(apiUrl);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

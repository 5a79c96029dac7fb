// Entry point of release builds. Debug builds load dev/index.js.
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { apiUrl, name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices(apiUrl);

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);

// Entry point of debug builds: the development server and its fake store.
import { AppRegistry, NativeModules } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './fakeBilling';

const apiUrl = getDevApiUrl(NativeModules.SourceCode.getConstants().scriptURL);
const nativeServices = createNativeServices(apiUrl);
const services = {
  ...nativeServices,
  billing: createFakeBilling({
    apiUrl,
    sessionStore: nativeServices.sessionStore,
    links: nativeServices.billing,
  }),
};

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);

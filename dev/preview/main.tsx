// Entry point of the browser preview.
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { Controls } from './Controls';
import { services } from './services';

// A phone with a notch and a home bar, or a short one with only a status bar.
const INSETS =
  window.innerHeight > 700
    ? { top: 47, bottom: 34, left: 0, right: 0 }
    : { top: 20, bottom: 0, left: 0, right: 0 };

function Root() {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  );
}

AppRegistry.registerComponent('Atino', () => Root);
AppRegistry.runApplication('Atino', {
  rootTag: document.getElementById('root'),
});
createRoot(document.getElementById('controls')!).render(<Controls />);

import { useSyncExternalStore } from 'react';

import { useSessionManager } from '../contexts/SessionContext';
import { AuthNavigator } from './AuthNavigator';
import { UserNavigator } from './UserNavigator';

export function RootNavigator() {
  const sessionManager = useSessionManager();
  const session = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getValue,
  );
  switch (session.status) {
    case 'loading':
      // Reading the device takes a few frames, in the launch screen's colour.
      return null;
    case 'anonymous':
      return <AuthNavigator />;
    case 'signedIn':
      return <UserNavigator user={session.user} />;
  }
}

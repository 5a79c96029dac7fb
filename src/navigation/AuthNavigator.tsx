import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createQueryClient } from '../api/queryClient';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <StackNavigator>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </StackNavigator>
    </QueryClientProvider>
  );
}

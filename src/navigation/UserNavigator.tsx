import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';

import { UserContext } from '../contexts/UserContext';
import { AnswerScreen } from '../screens/answer/AnswerScreen';
import { AskScreen } from '../screens/ask/AskScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { SafetyScreen } from '../screens/safety/SafetyScreen';
import { BackgroundSync } from '../session/BackgroundSync';
import type { UserScope } from '../session/userScope';
import { Stack, StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

/** Reopens the question that was pending when the app last ran. */
function getInitialState({ questions }: UserScope): InitialState | undefined {
  const pending = questions
    .getValue()
    .find(question => question.status === 'pending');
  return (
    pending && {
      routes: [
        { name: 'Tabs' },
        { name: 'Answer', params: { questionId: pending.id } },
      ],
    }
  );
}

export function UserNavigator({ user }: { user: UserScope }) {
  return (
    <UserContext value={user}>
      <QueryClientProvider client={user.queryClient}>
        <BackgroundSync />
        <StackNavigator initialState={getInitialState(user)}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Ask" component={AskScreen} />
          <Stack.Screen name="Answer" component={AnswerScreen} />
          <Stack.Screen name="Safety" component={SafetyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </StackNavigator>
      </QueryClientProvider>
    </UserContext>
  );
}

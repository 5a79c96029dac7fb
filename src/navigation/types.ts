import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Topic } from '../api/types';

export type TabParams = {
  Home: undefined;
  History: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Email: { isNewAccount: boolean };
  PasswordReset: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Ask: { topic: Topic; editedQuestionId?: string };
  Answer: { questionId: string; wasAlreadySent?: boolean };
  Safety: { topic: Topic };
  Credits: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

import { useReduceMotion } from '../contexts/ReduceMotionContext';
import { useColors, useIsDarkMode } from '../theme/useColors';
import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

/** A themed stack without native headers. `children` are `Stack.Screen` elements. */
export function StackNavigator({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>) {
  const { background } = useColors();
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  const animation = useReduceMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}

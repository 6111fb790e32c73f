import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

type Theme = { isDark: boolean; colors: Colors; glowOpacity: number };

const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, glowOpacity: 0.34 };
const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, glowOpacity: 0.17 };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

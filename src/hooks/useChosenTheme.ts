import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useStore } from '@/store';
import { buildTheme } from '@/theme';

/** Past this, a phone's line holds a single word. */
const LARGEST_SCALE = 2.5;

/** The theme that the student's settings and the device's add up to. */
export function useChosenTheme() {
  const { theme, textScale } = useStore((state) => state.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? deviceScheme : theme;
  const scale = Math.min(textScale * useWindowDimensions().fontScale, LARGEST_SCALE);
  return useMemo(() => buildTheme(scheme, scale), [scheme, scale]);
}

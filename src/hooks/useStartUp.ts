import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';

import { readGlyphs } from '@/services/content';
import { loadSavedState, useStore } from '@/store';
import { FONT } from '@/theme';

import { useLoaded } from './useLoaded';

/** Lets the first screen paint before the content is opened, or stored on a first launch. */
const WARM_UP_DELAY = 150;

/** Reads ahead for the next screens. A failure shows on the one that needs what was missed. */
function warmUp(): void {
  readGlyphs().catch(() => undefined);
  void useStore.getState().readSavedRows();
}

async function startUp(): Promise<{ failure: string | null }> {
  const fonts = loadAsync({
    [FONT.regular]: Lexend_400Regular,
    [FONT.medium]: Lexend_500Medium,
    [FONT.semibold]: Lexend_600SemiBold,
    [FONT.bold]: Lexend_700Bold,
  }).catch(() => undefined); // The system's typeface is better than no app.
  try {
    await loadSavedState();
    setTimeout(warmUp, WARM_UP_DELAY);
    return { failure: null };
  } catch (error) {
    return { failure: error instanceof Error ? error.message : String(error) };
  } finally {
    await fonts;
    void hideAsync();
  }
}

/** Loads the fonts and the student's data. Its value is undefined until both have been tried. */
export function useStartUp() {
  return useLoaded(startUp);
}

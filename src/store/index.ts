import { create } from 'zustand';

import { createAppearanceSlice, type AppearanceSlice } from './slices/appearanceSlice';
import { createCalculatorSlice, type CalculatorSlice } from './slices/calculatorSlice';
import { createEntitlementSlice, type EntitlementSlice } from './slices/entitlementSlice';
import { createFavouritesSlice, type FavouritesSlice } from './slices/favouritesSlice';
import { createFeedbackSlice, type FeedbackSlice } from './slices/feedbackSlice';
import { createQuizSlice, type QuizSlice } from './slices/quizSlice';
import { createReadingSlice, type ReadingSlice } from './slices/readingSlice';
import { createSavedRowsSlice, type SavedRowsSlice } from './slices/savedRowsSlice';
import { createToastSlice, type ToastSlice } from './slices/toastSlice';

type Slices = AppearanceSlice &
  CalculatorSlice &
  EntitlementSlice &
  FavouritesSlice &
  FeedbackSlice &
  QuizSlice &
  ReadingSlice &
  SavedRowsSlice &
  ToastSlice;

export const useStore = create<Slices>()((...store) => ({
  ...createAppearanceSlice(...store),
  ...createCalculatorSlice(...store),
  ...createEntitlementSlice(...store),
  ...createFavouritesSlice(...store),
  ...createFeedbackSlice(...store),
  ...createQuizSlice(...store),
  ...createReadingSlice(...store),
  ...createSavedRowsSlice(...store),
  ...createToastSlice(...store),
}));

/** Reads all that the first screen needs from the device. */
export async function loadSavedState(): Promise<void> {
  const state = useStore.getState();
  await Promise.all([
    state.loadFavourites(),
    state.loadAppearance(),
    state.loadEntitlement(),
    state.loadFeedbackDraft(),
    state.loadVisits(),
  ]);
}

import type { StateCreator } from 'zustand';

import { listFavouriteIds, saveFavourite } from '@/services/database/favourites';

import type { ToastSlice } from './toastSlice';

export interface FavouritesSlice {
  /** Newest first. */
  favouriteIds: string[];
  loadFavourites(): Promise<void>;
  toggleFavourite(topicId: string): Promise<void>;
}

type Creator = StateCreator<FavouritesSlice & ToastSlice, [], [], FavouritesSlice>;

export const createFavouritesSlice: Creator = (set, get) => {
  let lastToggle = Promise.resolve();
  // The star changes only once the change is stored, so it never shows what a restart would undo.
  const toggle = async (topicId: string) => {
    const { favouriteIds, showToast } = get();
    const others = favouriteIds.filter((id) => id !== topicId);
    const adding = others.length === favouriteIds.length;
    try {
      await saveFavourite(topicId, adding);
      set({ favouriteIds: adding ? [topicId, ...others] : others });
    } catch {
      showToast('Your favourite could not be saved. Free some space and try again.');
    }
  };
  return {
    favouriteIds: [],
    loadFavourites: async () => set({ favouriteIds: await listFavouriteIds() }),
    toggleFavourite: (topicId) => (lastToggle = lastToggle.then(() => toggle(topicId))),
  };
};

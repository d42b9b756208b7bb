import type { StateCreator } from 'zustand';

import { storedValue } from '@/services/storage';
import { appearanceSchema, type Appearance } from '@/types/preferences';

import type { ToastSlice } from './toastSlice';

const DEFAULT: Appearance = { theme: 'system', textScale: 1 };
const stored = storedValue('appearance', appearanceSchema, DEFAULT);

export interface AppearanceSlice {
  appearance: Appearance;
  loadAppearance(): Promise<void>;
  changeAppearance(change: Partial<Appearance>): void;
}

type Creator = StateCreator<AppearanceSlice & ToastSlice, [], [], AppearanceSlice>;

export const createAppearanceSlice: Creator = (set, get) => ({
  appearance: DEFAULT,
  loadAppearance: async () => set({ appearance: await stored.load() }),
  changeAppearance(change) {
    const appearance = { ...get().appearance, ...change };
    set({ appearance });
    stored.save(appearance).catch(() => get().showToast('That setting could not be saved.'));
  },
});

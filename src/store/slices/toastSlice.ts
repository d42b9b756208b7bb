import type { StateCreator } from 'zustand';

export interface ToastSlice {
  /** An object, so that the same words shown twice are two toasts. */
  toast: { message: string } | null;
  showToast(message: string): void;
  hideToast(): void;
}

export const createToastSlice: StateCreator<ToastSlice> = (set) => ({
  toast: null,
  showToast: (message) => set({ toast: { message } }),
  hideToast: () => set({ toast: null }),
});
